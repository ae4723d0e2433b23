import { groupByPattern, type Schedule } from '../schedule/model';
import { getOriginInstant, type Run } from '../schedule/run';
import { ScheduleIndex } from '../schedule/schedule-index';
import { createReplacementBuses, formatClosureNotice, isLineClosed } from './closures';
import { getSeededConditions } from './disruption';
import { MAX_DELAY_MINUTES } from './incidents';
import { createLiveTrain, type RunConditions } from './live-train';
import { getSeededNotices } from './notices';
import type { TrainSource } from './train-source';

/** A network's schedules as they run on the day. */
export interface LiveNetwork {
  sources: TrainSource[];
  getNotices: (crs: string, now: number) => string[];
}

const ON_TIME: RunConditions = { calls: [] };

function getClosureConditions({ schedule }: Run): RunConditions {
  const calls = schedule.pattern.calls.map(() => ({ isCancelled: true }));
  return { reason: 'a points failure', calls };
}

export function createPunctualNetwork(schedules: readonly Schedule[]): LiveNetwork {
  const trainSource: TrainSource = {
    index: new ScheduleIndex(schedules),
    maxDelayMinutes: 0,
    getLiveTrain: (run, now) => createLiveTrain(run, ON_TIME, now),
  };
  return { sources: [trainSource], getNotices: () => [] };
}

export function createDisruptedNetwork(schedules: readonly Schedule[], seed: number): LiveNetwork {
  const closableSchedules = schedules.filter(({ pattern }) => pattern.hasReplacementBuses);
  const closablePatterns = [...groupByPattern(closableSchedules).keys()];
  const isInClosure = (run: Run) => isLineClosed(seed, run.schedule.pattern, getOriginInstant(run));

  const trainSource: TrainSource = {
    index: new ScheduleIndex(schedules),
    // One more for the seconds that reports add.
    maxDelayMinutes: MAX_DELAY_MINUTES + 1,
    getLiveTrain: (run, now) => {
      const isReplaced = run.schedule.pattern.hasReplacementBuses && isInClosure(run);
      const conditions = isReplaced
        ? getClosureConditions(run)
        : getSeededConditions(seed, run, now);
      return createLiveTrain(run, conditions, now);
    },
  };
  const busSource: TrainSource = {
    index: new ScheduleIndex(createReplacementBuses(closableSchedules)),
    maxDelayMinutes: 0,
    getLiveTrain: (run, now) => (isInClosure(run) ? createLiveTrain(run, ON_TIME, now) : undefined),
  };

  function getNotices(crs: string, now: number): string[] {
    const closureNotices = closablePatterns
      .filter(({ calls }) => calls.some((call) => call.crs === crs))
      .filter((pattern) => isLineClosed(seed, pattern, now))
      .map((pattern) => formatClosureNotice(pattern, now));
    return [...new Set(closureNotices), ...getSeededNotices(seed, crs, now)];
  }

  return { sources: [trainSource, busSource], getNotices };
}
