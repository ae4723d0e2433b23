// Unplanned branch line closures. Like real ones, they are in the live feed but not the timetable.
import { getItem } from '../arrays';
import { getStation } from '../network/stations';
import { Random } from '../random';
import { formatWallClock, HOUR_MS } from '../schedule/london-time';
import { CALL_KINDS, groupByPattern, type Pattern, type Schedule } from '../schedule/model';

const CLOSURE_PERIOD_MS = 3 * HOUR_MS;
const CLOSURE_PROBABILITY = 0.15;
const BUS_TIME_FACTOR = 2;

/** Returns the names of the line's two ends, in the same order for both directions. */
function describeLine({ calls }: Pattern): string {
  const endNames = [0, -1].map((index) => getStation(getItem(calls, index).crs).name);
  return endNames.sort().join(' and ');
}

export function isLineClosed(seed: number, pattern: Pattern, instant: number): boolean {
  const periodIndex = Math.floor(instant / CLOSURE_PERIOD_MS);
  const random = new Random(`${seed}:${periodIndex}:${describeLine(pattern)}`);
  return random.nextBoolean(CLOSURE_PROBABILITY);
}

export function formatClosureNotice(pattern: Pattern, now: number): string {
  const periodEndAt = (Math.floor(now / CLOSURE_PERIOD_MS) + 1) * CLOSURE_PERIOD_MS;
  const endTime = formatWallClock(periodEndAt).slice(11, 16);
  return `<p>Buses replace trains between ${describeLine(pattern)} until at least ${endTime}.</p>`;
}

function createBusPattern({ operatorCode, calls }: Pattern): Pattern {
  const stops = calls.filter(({ kind }) => !CALL_KINDS[kind].isPass);
  return {
    operatorCode,
    mode: 'bus',
    category: 'BR',
    calls: stops.map(({ crs, kind, arrivalOffset, departureOffset }) => ({
      crs,
      kind,
      arrivalOffset: arrivalOffset * BUS_TIME_FACTOR,
      departureOffset: departureOffset * BUS_TIME_FACTOR,
    })),
  };
}

/** Returns a bus for each of `trainSchedules`, leaving the origin at the same time. */
export function createReplacementBuses(trainSchedules: readonly Schedule[]): Schedule[] {
  return [...groupByPattern(trainSchedules)].flatMap(([trainPattern, schedules]) => {
    const pattern = createBusPattern(trainPattern);
    return schedules.map((schedule) => ({
      ...schedule,
      uid: `B${schedule.uid.slice(1)}`,
      pattern,
    }));
  });
}
