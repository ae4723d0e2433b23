import { getItem } from '../arrays';
import type { Random } from '../random';
import { MINUTE_MS } from '../schedule/london-time';
import { CALL_KINDS, type Call, type Schedule } from '../schedule/model';
import type { CallConditions, RunConditions } from './live-train';
import { REASONS } from './reasons';

export const MAX_DELAY_MINUTES = 45;
const DELAY_NOTICE_MINUTES = 25;
const CANCELLATION_NOTICE_MINUTES = 90;
const RECOVERED_MINUTES_PER_MINUTE = 0.04;

/** Returns one entry per call, or undefined while the incident is not yet announced. */
type IncidentFactory = (
  calls: readonly Call[],
  elapsedMinutes: number,
  random: Random,
) => CallConditions[] | undefined;

function getIntermediateStops(calls: readonly Call[]): Call[] {
  return calls.filter((call) => call.kind === 'stop');
}

/** The train is held at a stop in the first half of its route, then slowly recovers. */
function createDelay(minMinutes: number, maxMinutes: number, estimate: 'known' | 'unknown') {
  const factory: IncidentFactory = (calls, elapsedMinutes, random) => {
    const boardingCalls = calls.filter((call) => CALL_KINDS[call.kind].canBoard);
    const heldCall = random.pickItem(boardingCalls.slice(0, Math.ceil(boardingCalls.length / 2)));
    const heldIndex = calls.indexOf(heldCall);
    const delayMinutes = random.nextInteger(minMinutes, maxMinutes);
    const heldMinutes = elapsedMinutes - heldCall.departureOffset;
    if (heldMinutes < -DELAY_NOTICE_MINUTES) return undefined;

    const getDelayMs = (offset: number) => {
      if (estimate === 'unknown' && heldMinutes < delayMinutes - 1) return 'unknown';
      const recoveredMinutes = (offset - heldCall.departureOffset) * RECOVERED_MINUTES_PER_MINUTE;
      return Math.max(0, delayMinutes - Math.floor(recoveredMinutes)) * MINUTE_MS;
    };
    return calls.map((call, index) => ({
      arrivalDelayMs: index > heldIndex ? getDelayMs(call.arrivalOffset) : 0,
      departureDelayMs: index >= heldIndex ? getDelayMs(call.departureOffset) : 0,
    }));
  };
  return factory;
}

function createCancellation(selectCalls: (calls: readonly Call[]) => readonly Call[]) {
  const factory: IncidentFactory = (calls, elapsedMinutes) => {
    const cancelledCalls = selectCalls(calls);
    if (cancelledCalls.length === 0 || elapsedMinutes < -CANCELLATION_NOTICE_MINUTES) {
      return undefined;
    }
    return calls.map((call) => ({ isCancelled: cancelledCalls.includes(call) }));
  };
  return factory;
}

function selectSecondHalf(calls: readonly Call[]): readonly Call[] {
  const stops = getIntermediateStops(calls);
  if (stops.length === 0) return [];
  return calls.slice(calls.indexOf(getItem(stops, Math.floor(stops.length / 2))) + 1);
}

function selectAlternateStops(calls: readonly Call[]): readonly Call[] {
  return getIntermediateStops(calls).filter((_, index) => index % 2 === 1);
}

const INCIDENT_TYPES = [
  { probability: 0.012, hasReason: true, create: createCancellation((calls) => calls) },
  { probability: 0.008, hasReason: true, create: createCancellation(selectSecondHalf) },
  { probability: 0.008, hasReason: true, create: createCancellation(selectAlternateStops) },
  { probability: 0.012, hasReason: true, create: createDelay(10, 25, 'unknown') },
  { probability: 0.012, hasReason: true, create: createDelay(16, MAX_DELAY_MINUTES, 'known') },
  { probability: 0.07, hasReason: true, create: createDelay(5, 15, 'known') },
  { probability: 0.2, hasReason: false, create: createDelay(1, 4, 'known') },
];

/** Draws at most one incident. `elapsedMinutes` counts from the scheduled origin departure. */
export function createIncident(
  { pattern, associations }: Schedule,
  elapsedMinutes: number,
  random: Random,
): RunConditions | undefined {
  // Portions must stay in step with their main train, so both run to schedule.
  if (associations.length > 0 || pattern.mode !== 'train') return undefined;
  const incidentType = INCIDENT_TYPES.find(({ probability }) => random.nextBoolean(probability));
  const reason = incidentType?.hasReason ? random.pickItem(REASONS) : undefined;
  const calls = incidentType?.create(pattern.calls, elapsedMinutes, random);
  return calls && { reason, calls };
}
