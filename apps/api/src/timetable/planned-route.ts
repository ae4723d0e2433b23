import {
  getOperatorShortName,
  type PlannedRoute,
  type Segment,
  type Station,
} from '@rightaway/shared';
import { getItem } from '../routing/collections';
import { NO_TIME, type Journey, type Leg } from '../routing/model';
import { countChanges, getScore } from '../routing/penalty';

type TimeFormatter = (time: number) => string;

function toSegment(leg: Leg, stations: readonly Station[], formatTime: TimeFormatter): Segment {
  const from = getItem(stations, leg.from);
  const to = getItem(stations, leg.to);
  const calls = leg.intermediateCalls.map(({ station, arrival, departure }) => {
    const { crs, name } = getItem(stations, station);
    return { crs, name, at: formatTime(arrival === NO_TIME ? departure : arrival) };
  });
  return {
    mode: leg.mode,
    isLink: leg.operator === null,
    fromCrs: from.crs,
    toCrs: to.crs,
    fromName: from.name,
    toName: to.name,
    departAt: formatTime(leg.departure),
    arriveAt: formatTime(leg.arrival),
    operator: leg.operator === null ? null : getOperatorShortName(leg.operator),
    stops: calls.map(({ crs }) => crs),
    calls,
  };
}

export function toPlannedRoute(
  journey: Journey,
  stations: readonly Station[],
  formatTime: TimeFormatter,
): PlannedRoute {
  const segments = journey.legs.map((leg) => toSegment(leg, stations, formatTime));
  const { fromCrs: departCrs, departAt } = getItem(segments, 0);
  const { toCrs: arriveCrs, arriveAt } = getItem(segments, segments.length - 1);
  const score = getScore(journey);
  return {
    id: [departCrs, arriveCrs, departAt, arriveAt].join('_'),
    departCrs,
    arriveCrs,
    departAt,
    arriveAt,
    changes: countChanges(journey),
    score,
    segments,
  };
}
