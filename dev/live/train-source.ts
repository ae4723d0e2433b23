import type { Run } from '../schedule/run';
import type { ScheduleIndex } from '../schedule/schedule-index';
import type { LiveTrain } from './live-train';

/** A set of schedules together with how they run on the day. */
export interface TrainSource {
  readonly index: ScheduleIndex;
  /** How far a board must look back to find this source's late trains. */
  readonly maxDelayMinutes: number;
  /** Returns undefined for a run that is not in the live feed at `now`. */
  getLiveTrain: (run: Run, now: number) => LiveTrain | undefined;
}
