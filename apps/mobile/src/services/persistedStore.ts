import type { ZodType } from 'zod';
import { create } from 'zustand';
import { backUpRecord, readRecord, writeRecords } from './storage';
import { showSaveFailure } from './toast';

export interface PersistedStore<State> {
  useValue: <Value>(selector: (state: State) => Value) => Value;
  getState: () => State;
  /** Returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
  /** Reads the record into memory. An absent or unreadable record gives the defaults. */
  load: () => Promise<void>;
  /** Applies `changes` at once and stores them. A failed write is reported to the user. */
  update: (changes: Partial<State>) => void;
}

/** Creates an in-memory store backed by the record `name`. */
export function createPersistedStore<State extends object>(
  name: string,
  schema: ZodType<State>,
  defaults: NoInfer<State>,
): PersistedStore<State> {
  const useStore = create(() => defaults);
  let needsBackup = false;
  let lastWrite = Promise.resolve();

  async function writeState(): Promise<void> {
    if (needsBackup) await backUpRecord(name);
    needsBackup = false;
    await writeRecords({ [name]: useStore.getState() });
  }

  return {
    useValue: useStore,
    getState: useStore.getState,
    subscribe: useStore.subscribe,
    async load() {
      await lastWrite;
      try {
        useStore.setState((await readRecord(name, schema)) ?? defaults);
      } catch {
        needsBackup = true;
        useStore.setState(defaults);
      }
    },
    update(changes) {
      useStore.setState(changes);
      lastWrite = lastWrite.then(writeState).catch(showSaveFailure);
    },
  };
}
