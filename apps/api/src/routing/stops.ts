import type { Interchange, NetworkInput } from './model';
import { getChangePenalty } from './penalty';

/**
 * The part of a station that some operators use. Stop `n` is the default stop of station `n`. An
 * operator with its own change times at a station gets an extra stop there, so that a change time
 * depends on two stops alone.
 */
export interface Stop {
  station: number;
  changePenalty: number;
  /** One entry for every stop of the station, this one included. */
  changes: { stop: number; minutes: number }[];
}

function getChangeMinutes(station: Interchange, from: string | null, to: string | null): number {
  const override = station.operatorChanges.find(
    (change) => change.arrivingOperator === from && change.departingOperator === to,
  );
  return override?.minutes ?? station.interchangeMinutes;
}

/** Splits stations into stops, and returns them with the stop of every call. */
export function createStops({ stations, trips, calls }: NetworkInput) {
  const stops = new Array<Stop>(stations.length);
  let stopCount = stations.length;

  const operatorStops = stations.map((interchange, station) => {
    const stopByOperator = new Map<string | null, number>([[null, station]]);
    for (const change of interchange.operatorChanges) {
      for (const operator of [change.arrivingOperator, change.departingOperator]) {
        if (!stopByOperator.has(operator)) stopByOperator.set(operator, stopCount++);
      }
    }
    for (const [fromOperator, fromStop] of stopByOperator) {
      const changes = [...stopByOperator].map(([toOperator, stop]) => ({
        stop,
        minutes: getChangeMinutes(interchange, fromOperator, toOperator),
      }));
      stops[fromStop] = { station, changePenalty: getChangePenalty(interchange), changes };
    }
    return stopByOperator.size > 1 ? stopByOperator : null;
  });

  const callStops = new Int16Array(calls.stations.length);
  for (const { firstCall, lastCall, operator } of trips) {
    for (let call = firstCall; call <= lastCall; call++) {
      const station = calls.stations[call] ?? 0;
      callStops[call] = operatorStops[station]?.get(operator) ?? station;
    }
  }
  return { stops, callStops };
}
