import { getItem } from '../arrays';
import { MINUTES_PER_DAY } from '../schedule/london-time';
import { addAssociation, formatUid, type Pattern, type Schedule } from '../schedule/model';
import { resolveRoute, splitCodes, type Corridor, type RoutePoint, type Service } from './corridor';
import { buildPattern, type Direction } from './patterns';
import { SlotAllocator } from './slot-allocator';

/** The default interval by day, and the shortest by night. */
export const BASE_HEADWAY_MINUTES = 30;
const DAY_START_MINUTE = 5 * 60 + 30;
// A portion leaves this long after the main train, or arrives this long before it.
const PORTION_GAP_MINUTES = 3;
const DIRECTIONS = ['outbound', 'inbound'] as const;

type AddSchedule = (pattern: Pattern, departureMinute: number) => Schedule;

function getDepartureMinutes(firstMinute: number, headway: number): number[] {
  const minutes: number[] = [];
  for (let minute = firstMinute; minute < MINUTES_PER_DAY; minute += headway) {
    const isBaseService = (minute - firstMinute) % BASE_HEADWAY_MINUTES === 0;
    if (isBaseService || minute >= DAY_START_MINUTE) minutes.push(minute);
  }
  return minutes;
}

function buildDirectedPattern(service: Service, route: RoutePoint[], direction: Direction) {
  return buildPattern(service, direction === 'outbound' ? route : route.toReversed(), direction);
}

/** Returns a function that adds a main train with its portion, and associates the two. */
function createPortionScheduler(
  service: Service,
  portionCodes: string[],
  fullPattern: Pattern,
  direction: Direction,
  addSchedule: AddSchedule,
) {
  const crs = getItem(portionCodes, 0);
  const isDivide = direction === 'outbound';
  const carriages = service.carriages / 2;
  const portionRoute = portionCodes.map((code) => ({ crs: code, isStop: true }));
  const portionPattern = buildDirectedPattern({ ...service, carriages }, portionRoute, direction);

  const couplingIndex = fullPattern.calls.findIndex((call) => call.crs === crs);
  const couplingCall = fullPattern.calls[couplingIndex];
  if (couplingCall?.kind !== 'stop') throw new Error(`Portion station ${crs} is not a stop`);
  getItem(portionPattern.calls, isDivide ? 0 : -1).platform = couplingCall.platform;
  const mainPattern = {
    ...fullPattern,
    calls: fullPattern.calls.map((call, index) => {
      const isCoupled = isDivide ? index < couplingIndex : index >= couplingIndex;
      return isCoupled ? call : { ...call, carriages };
    }),
  };
  const portionOffset = isDivide
    ? couplingCall.departureOffset + PORTION_GAP_MINUTES
    : couplingCall.arrivalOffset -
      PORTION_GAP_MINUTES -
      getItem(portionPattern.calls, -1).arrivalOffset;

  return (departureMinute: number) => {
    const portionMinute = departureMinute + portionOffset;
    const dayOffset = Math.floor(portionMinute / MINUTES_PER_DAY);
    addAssociation({
      category: isDivide ? 'divide' : 'join',
      crs,
      main: addSchedule(mainPattern, departureMinute),
      portion: addSchedule(portionPattern, portionMinute - dayOffset * MINUTES_PER_DAY),
      dayOffset,
    });
  };
}

/** Expands `corridors` into daily schedules. */
export function buildSchedules(corridors: readonly Corridor[]): Schedule[] {
  const schedules: Schedule[] = [];
  const addSchedule: AddSchedule = (pattern, departureMinute) => {
    const uid = formatUid('C', schedules.length + 1);
    const schedule = { uid, pattern, departureMinute, associations: [] };
    schedules.push(schedule);
    return schedule;
  };

  const slots = new SlotAllocator();
  for (const corridor of corridors) {
    for (const service of corridor.services) {
      const { stops, portion, firstMinutes, headway = BASE_HEADWAY_MINUTES } = service;
      for (const [index, direction] of DIRECTIONS.entries()) {
        const pattern = buildDirectedPattern(service, resolveRoute(corridor, stops), direction);
        const addTrain = portion
          ? createPortionScheduler(service, splitCodes(portion), pattern, direction, addSchedule)
          : (minute: number) => addSchedule(pattern, minute);
        const firstMinute = firstMinutes?.[index] ?? slots.findFirstMinute(pattern, headway);
        slots.reserveSlots(pattern, firstMinute, headway);
        for (const minute of getDepartureMinutes(firstMinute, headway)) addTrain(minute);
      }
    }
  }
  return schedules;
}
