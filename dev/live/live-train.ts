import { MINUTE_MS } from '../schedule/london-time';
import { CALL_KINDS, type Call } from '../schedule/model';
import { getOriginInstant, type Run } from '../schedule/run';
import type { Reason } from './reasons';

/** Milliseconds late. 'unknown' holds the train indefinitely. */
export type Delay = number | 'unknown';

/** How one call differs from its schedule. */
export interface CallConditions {
  arrivalDelayMs?: Delay;
  departureDelayMs?: Delay;
  platform?: string;
  isCancelled?: boolean;
  isPlatformHidden?: boolean;
  isUnreported?: boolean;
  isSuppressed?: boolean;
}

export interface RunConditions {
  reason?: Reason;
  /** Indexed like the pattern's calls. A missing entry runs to schedule. */
  calls: readonly CallConditions[];
}

export interface LiveEvent {
  scheduledAt: number;
  /** The actual or forecast instant. For 'delayed', the earliest that is still possible. */
  expectedAt: number;
  /** 'curtailed' is the departure from the stop at which a train now terminates. */
  state: 'forecast' | 'actual' | 'unreported' | 'delayed' | 'cancelled' | 'curtailed' | 'untracked';
}

export interface LiveCall extends Omit<Call, 'arrivalOffset' | 'departureOffset'> {
  arrival: LiveEvent;
  departure: LiveEvent;
  isCancelled: boolean;
  isPlatformHidden: boolean;
  isSuppressed: boolean;
}

/** A run's state at one instant. Boards and details are both views of it. */
export interface LiveTrain {
  run: Run;
  reason?: Reason;
  calls: readonly LiveCall[];
}

export function canAlight(call: LiveCall): boolean {
  return CALL_KINDS[call.kind].canAlight && !call.isCancelled;
}

function createTrackedEvent(
  scheduledAt: number,
  delayMs: Delay,
  { isUnreported }: CallConditions,
  now: number,
): LiveEvent {
  if (delayMs === 'unknown') {
    return { scheduledAt, expectedAt: Math.max(scheduledAt, now), state: 'delayed' };
  }
  const expectedAt = scheduledAt + delayMs;
  if (expectedAt >= now) return { scheduledAt, expectedAt, state: 'forecast' };
  return { scheduledAt, expectedAt, state: isUnreported ? 'unreported' : 'actual' };
}

export function createLiveTrain(run: Run, runConditions: RunConditions, now: number): LiveTrain {
  const { pattern } = run.schedule;
  const originAt = getOriginInstant(run);

  function createEvent(conditions: CallConditions, offset: number, delayMs: Delay = 0): LiveEvent {
    const scheduledAt = originAt + offset * MINUTE_MS;
    if (pattern.mode === 'train' && !conditions.isCancelled) {
      return createTrackedEvent(scheduledAt, delayMs, conditions, now);
    }
    const state = conditions.isCancelled ? 'cancelled' : 'untracked';
    return { scheduledAt, expectedAt: scheduledAt, state };
  }

  const calls = pattern.calls.map((call, index): LiveCall => {
    const conditions = runConditions.calls[index] ?? {};
    return {
      crs: call.crs,
      kind: call.kind,
      carriages: call.carriages,
      platform: conditions.platform ?? call.platform,
      arrival: createEvent(conditions, call.arrivalOffset, conditions.arrivalDelayMs),
      departure: createEvent(conditions, call.departureOffset, conditions.departureDelayMs),
      isCancelled: conditions.isCancelled ?? false,
      isPlatformHidden: conditions.isPlatformHidden ?? false,
      isSuppressed: conditions.isSuppressed ?? false,
    };
  });

  const finalStop = calls.findLast(canAlight);
  if (finalStop) finalStop.departure.state = 'curtailed';
  return { run, reason: runConditions.reason, calls };
}
