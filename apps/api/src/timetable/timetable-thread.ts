import type { PlannedRoute } from '@rightaway/shared';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { PlanQuery } from './planner';
import type { Timetable } from './timetable';

export type TimetableSummary = Pick<
  Timetable,
  'date' | 'scheduleCount' | 'passengerStations' | 'unknownTiplocs'
>;

/** A national feed needs about a third of this. A low limit also makes V8 collect sooner. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 300, maxYoungGenerationSizeMb: 12 };

function getWorkerUrl(): URL {
  const entryUrl = import.meta.resolve('./timetable-worker.js');
  if (entryUrl.endsWith('.js')) return new URL(entryUrl);
  // Run from source, the entry is TypeScript, and on Node 20 a worker inherits no module loader.
  const bootstrap = `
    import { register } from ${JSON.stringify(import.meta.resolve('tsx/esm/api'))};
    register();
    await import(${JSON.stringify(entryUrl)});`;
  return new URL(`data:text/javascript,${encodeURIComponent(bootstrap)}`);
}

/** One timetable, imported and searched in its own thread so that live requests never wait. */
export class TimetableThread {
  private readonly worker: Worker;
  private readonly exitController = new AbortController();

  constructor(source: string) {
    this.worker = new Worker(getWorkerUrl(), { workerData: source, resourceLimits: HEAP_LIMITS });
    this.worker.once('exit', () => this.exitController.abort());
  }

  /** Resolves once the feed is imported, or rejects with the reason why it was refused. */
  waitForImport(): Promise<TimetableSummary> {
    return this.receiveMessage();
  }

  /** The caller waits for each answer before it sends the next query. */
  planRoutes(query: PlanQuery): Promise<PlannedRoute[]> {
    this.worker.postMessage(query);
    return this.receiveMessage();
  }

  /** Calls `listener` if the thread ends with an error. */
  onCrash(listener: (error: Error) => void): void {
    this.worker.once('error', listener);
  }

  async terminate(): Promise<void> {
    await this.worker.terminate();
  }

  private async receiveMessage<Message>(): Promise<Message> {
    const { signal } = this.exitController;
    const [message] = (await once(this.worker, 'message', { signal })) as [Message];
    return message;
  }
}
