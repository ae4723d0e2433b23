import { randomUUID } from 'expo-crypto';
import * as z from 'zod';
import { create } from 'zustand';
import { incrementCounter } from '@/features/settings';
import { createPersistedStore } from '@/services/persistedStore';
import { deleteRecord, listRecordNames, readRecord, writeRecords } from '@/services/storage';
import { journeySchema, type Journey } from './journey';
import type { JourneyForm } from './journeyForm';

// Each journey has its own record, so an unreadable one is never overwritten by another's save.
const RECORD_PREFIX = 'journey/';

interface JourneyState {
  journeys: Journey[];
  unreadableCount: number;
  /** The journey that the editor saved most recently, which Home scrolls to. */
  lastSaved: Journey | null;
}

export const useJourneyStore = create<JourneyState>(() => ({
  journeys: [],
  unreadableCount: 0,
  lastSaved: null,
}));

/** The journeys that stay open while they are neither spotlighted nor active. */
export const openJourneysStore = createPersistedStore(
  'open-journeys',
  z.object({ journeyIds: z.string().array() }),
  {
    journeyIds: [],
  },
);

export async function loadJourneys(): Promise<void> {
  const names = await listRecordNames(RECORD_PREFIX);
  const records = await Promise.all(
    names.map((name) => readRecord(name, journeySchema).catch(() => null)),
  );
  const journeys = records.filter((record) => record !== null);
  useJourneyStore.setState({ journeys, unreadableCount: names.length - journeys.length });
}

/** Writes before it updates memory, so Home never shows a change that a restart would lose. */
async function writeJourneys(changed: Journey[]): Promise<void> {
  await writeRecords(
    Object.fromEntries(changed.map((journey) => [RECORD_PREFIX + journey.id, journey])),
  );
  useJourneyStore.setState(({ journeys }) => ({
    journeys: [
      ...journeys.filter(({ id }) => !changed.some((journey) => journey.id === id)),
      ...changed,
    ],
  }));
}

export function setJourneyOpen(journeyId: string, isOpen: boolean): void {
  const otherIds = openJourneysStore.getState().journeyIds.filter((id) => id !== journeyId);
  openJourneysStore.update({ journeyIds: isOpen ? [...otherIds, journeyId] : otherIds });
}

export async function saveJourney(form: JourneyForm, existing: Journey | undefined): Promise<void> {
  const journeyId = existing?.id ?? randomUUID();
  const updatedAt = new Date().toISOString();
  const sortIndexes = useJourneyStore.getState().journeys.map(({ sortIndex }) => sortIndex);
  const journey: Journey = {
    ...form,
    id: journeyId,
    sortIndex: existing?.sortIndex ?? Math.max(-1, ...sortIndexes) + 1,
    createdAt: existing?.createdAt ?? updatedAt,
    updatedAt,
    legs: form.legs.map((leg, index) => ({
      ...leg,
      id: randomUUID(),
      journeyId,
      order: index + 1,
    })),
    windows: form.windows.map((window) => ({ ...window, id: randomUUID(), journeyId })),
  };
  await writeJourneys([journey]);
  setJourneyOpen(journeyId, true);
  useJourneyStore.setState({ lastSaved: journey });
  if (!existing) incrementCounter('journeysSavedCount');
}

export async function deleteJourney(journeyId: string): Promise<void> {
  await deleteRecord(RECORD_PREFIX + journeyId);
  useJourneyStore.setState(({ journeys }) => ({
    journeys: journeys.filter(({ id }) => id !== journeyId),
  }));
  setJourneyOpen(journeyId, false);
}

export function toggleSpotlight(journey: Journey): Promise<void> {
  return writeJourneys([
    { ...journey, spotlight: !journey.spotlight, updatedAt: new Date().toISOString() },
  ]);
}

export function swapJourneys(first: Journey, second: Journey): Promise<void> {
  return writeJourneys([
    { ...first, sortIndex: second.sortIndex },
    { ...second, sortIndex: first.sortIndex },
  ]);
}
