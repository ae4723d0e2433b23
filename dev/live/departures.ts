import { getItem } from '../arrays';
import { MINUTE_MS } from '../schedule/london-time';
import type { Mode } from '../schedule/model';
import { getAssociatedRun } from '../schedule/run';
import type { LiveCall, LiveTrain } from './live-train';
import type { TrainSource } from './train-source';

export interface LiveDeparture {
  train: LiveTrain;
  callIndex: number;
  /** The calls after this one, through divides and joins: one list per destination. */
  onwardRoutes: LiveCall[][];
}

export interface DepartureQuery {
  crs: string;
  mode: Mode;
  startAt: number;
  endAt: number;
}

function getOnwardRoutes(
  source: TrainSource,
  train: LiveTrain,
  callIndex: number,
  now: number,
): LiveCall[][] {
  const laterCalls = train.calls.slice(callIndex + 1);
  let ownRoutes = [laterCalls];
  const portionRoutes: LiveCall[][] = [];

  for (const association of train.run.schedule.associations) {
    const { category, crs, main, portion } = association;
    const inboundSchedule = category === 'divide' ? main : portion;
    const sharedCallCount = laterCalls.findIndex((call) => call.crs === crs) + 1;
    if (inboundSchedule !== train.run.schedule || sharedCallCount === 0) continue;
    const nextTrain = source.getLiveTrain(getAssociatedRun(train.run, association), now);
    if (!nextTrain) continue;

    const nextIndex = nextTrain.calls.findIndex((call) => call.crs === crs);
    const routes = getOnwardRoutes(source, nextTrain, nextIndex, now).map((route) => [
      ...laterCalls.slice(0, sharedCallCount),
      ...route,
    ]);
    if (category === 'divide') portionRoutes.push(...routes);
    else ownRoutes = routes;
  }
  return [...ownRoutes, ...portionRoutes];
}

/** Yields, in scheduled order, the trains due in the window and those running late into it. */
export function* findLiveDepartures(
  sources: readonly TrainSource[],
  { crs, mode, startAt, endAt }: DepartureQuery,
  now: number,
): Generator<LiveDeparture> {
  const candidates = sources
    .flatMap((source) =>
      source.index
        .findDepartures(crs, startAt - source.maxDelayMinutes * MINUTE_MS, endAt)
        .map((departure) => ({ source, departure })),
    )
    .filter(({ departure }) => departure.run.schedule.pattern.mode === mode)
    .sort((first, second) => first.departure.scheduledAt - second.departure.scheduledAt);

  for (const { source, departure } of candidates) {
    const { run, callIndex, scheduledAt } = departure;
    const train = source.getLiveTrain(run, now);
    if (!train) continue;
    const { expectedAt } = getItem(train.calls, callIndex).departure;
    if (Math.max(scheduledAt, expectedAt) < startAt) continue;
    yield { train, callIndex, onwardRoutes: getOnwardRoutes(source, train, callIndex, now) };
  }
}

export function findLiveTrain(
  sources: readonly TrainSource[],
  rid: string,
  now: number,
): LiveTrain | undefined {
  for (const source of sources) {
    const run = source.index.findRun(rid);
    if (run) return source.getLiveTrain(run, now);
  }
  return undefined;
}
