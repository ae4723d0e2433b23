import type { Clock } from '../clock';
import { getLondonDay, MINUTE_MS, MINUTES_PER_DAY } from '../schedule/london-time';
import { formatUid } from '../schedule/model';
import { formatRid, type Run } from '../schedule/run';
import { ScheduleIndex } from '../schedule/schedule-index';
import { createLiveTrain, type CallConditions, type LiveEvent, type LiveTrain } from './live-train';
import { parseScriptedTrain, type ScriptedTrain, type TrainChanges } from './script';
import { associateRuns, createScriptedRun } from './scripted-runs';
import type { TrainSource } from './train-source';

interface Entry {
  script: ScriptedTrain;
  run: Run;
  /** The train as it stood at its last update. Its actual times are final. */
  snapshot?: LiveTrain;
}

function getRecordedDelayMs(event: LiveEvent | undefined): number | undefined {
  const hasOccurred = event?.state === 'actual' || event?.state === 'unreported';
  return hasOccurred ? event.expectedAt - event.scheduledAt : undefined;
}

function getCallConditions({ script, snapshot }: Entry): CallConditions[] {
  const firstDelayedIndex = script.calls.findIndex((call) => call.crs === script.delayFrom);
  const scriptedDelayMs = script.delayUnknown ? 'unknown' : (script.delayMinutes ?? 0) * MINUTE_MS;

  return script.calls.map(({ crs }, index) => {
    const delayMs = index >= firstDelayedIndex ? scriptedDelayMs : 0;
    const recordedCall = snapshot?.calls[index];
    return {
      arrivalDelayMs: getRecordedDelayMs(recordedCall?.arrival) ?? delayMs,
      departureDelayMs: getRecordedDelayMs(recordedCall?.departure) ?? delayMs,
      platform: script.platforms?.[crs],
      isCancelled: script.cancelled === true || script.cancelledStops?.includes(crs),
      isPlatformHidden: script.platformHidden,
      isUnreported: script.unreportedStops?.includes(crs),
      isSuppressed: script.suppressedStops?.includes(crs),
    };
  });
}

/** The trains that a test has scripted. */
export class ScriptedSource implements TrainSource {
  index = new ScheduleIndex([]);
  readonly maxDelayMinutes = MINUTES_PER_DAY;
  private readonly entryByUid = new Map<string, Entry>();
  // Outlives setTrains, so that a rid never passes from one id to another.
  private readonly uidById = new Map<string, string>();

  constructor(private readonly clock: Clock) {}

  setTrains(trains: readonly ScriptedTrain[]): void {
    const scripts = trains.map(parseScriptedTrain);
    const today = getLondonDay(this.clock.now());
    this.entryByUid.clear();
    for (const script of scripts) {
      const uid = this.uidById.get(script.id) ?? formatUid('S', this.uidById.size + 1);
      if (this.entryByUid.has(uid)) throw new Error(`Duplicate scripted train id "${script.id}"`);
      this.uidById.set(script.id, uid);
      this.entryByUid.set(uid, { script, run: createScriptedRun(script, uid, today) });
    }
    const entries = [...this.entryByUid.values()];
    for (const { script, run } of entries) {
      if (script.dividesFrom) associateRuns('divide', this.getEntry(script.dividesFrom).run, run);
      if (script.joins) associateRuns('join', this.getEntry(script.joins).run, run);
    }
    this.index = new ScheduleIndex(entries.map(({ run }) => run.schedule));
  }

  updateTrain(id: string, changes: TrainChanges): void {
    const entry = this.getEntry(id);
    entry.snapshot = this.getLiveTrain(entry.run, this.clock.now());
    entry.script = parseScriptedTrain({ ...entry.script, ...changes });
  }

  getServiceId(id: string): string {
    return formatRid(this.getEntry(id).run);
  }

  getLiveTrain(run: Run, now: number): LiveTrain | undefined {
    const entry = this.entryByUid.get(run.schedule.uid);
    if (!entry) return undefined;
    const conditions = { reason: entry.script.reason, calls: getCallConditions(entry) };
    return createLiveTrain(run, conditions, now);
  }

  private getEntry(id: string): Entry {
    const entry = this.entryByUid.get(this.uidById.get(id) ?? '');
    if (!entry) throw new Error(`No scripted train has the id "${id}"`);
    return entry;
  }
}
