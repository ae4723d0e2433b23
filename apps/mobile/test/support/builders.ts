import { mergeBoard } from '@/features/home/model/board';
import { buildJourneyCard } from '@/features/home/model/journeyCard';
import { createStationMap } from '@/features/stations/model/stationStore';
import { createRide } from '@/features/trains';

export const stations = createStationMap([]);
export const DEFAULT_SPAN = { afterMinutes: 0, untilMinutes: 120, earlier: false };

export const toDateTime = (time) => `2027-01-12T${time}:00+00:00`;
export const toEpochMs = (time) => Date.parse(toDateTime(time));

/** Parses "RDG 08:02", or "RDG 08:02 08:05" with an estimate. */
function parseCall(call) {
  const [crs, scheduled, ...estimateWords] = call.split(' ');
  const expected = estimateWords.join(' ') || 'On time';
  const expectedTime = /\d/.test(expected) ? expected : scheduled;
  const hasTime = !['Delayed', 'Cancelled'].includes(expected);
  return {
    crs,
    scheduled,
    expected,
    scheduledAt: toDateTime(scheduled),
    expectedAt: hasTime ? toDateTime(expectedTime) : null,
  };
}

export function buildSummary(serviceId, fromCall, toCall, overrides = {}) {
  const from = parseCall(fromCall);
  const to = toCall ? parseCall(toCall) : null;
  return {
    serviceId,
    originName: 'Swindon',
    destinationName: 'London Paddington',
    operator: 'GWR',
    carriages: 8,
    mode: 'train',
    reason: null,
    portion: null,
    via: null,
    fromCrs: from.crs,
    toCrs: to?.crs ?? null,
    stdFrom: from.scheduled,
    etdFrom: from.expected,
    staTo: to?.scheduled ?? null,
    etaTo: to?.expected ?? null,
    platform: '1',
    platformTo: '2',
    status:
      { 'On time': 'onTime', 'No report': 'onTime', Cancelled: 'cancelled' }[from.expected] ??
      'late',
    scheduledDepartAt: from.scheduledAt,
    scheduledArriveAt: to?.scheduledAt ?? null,
    departAt: from.expectedAt,
    arriveAt: to?.expectedAt ?? null,
    finalArrivalAt: to?.expectedAt ?? null,
    ...overrides,
  };
}

export function buildRide(...summaryArguments) {
  return createRide(buildSummary(...summaryArguments), undefined, toEpochMs('08:00'));
}

export function buildReply(services, time = '08:00') {
  return { services, notices: [], truncated: false, stale: false, fetchedAt: toDateTime(time) };
}

/** Each of `stops` is a call followed by its state, such as "RDG 08:02 08:05, at". */
export function buildService(stops, overrides = {}) {
  const callingPoints = stops.map((stop, index) => {
    const [call, state = 'upcoming'] = stop.split(', ');
    const { crs, scheduled, ...time } = parseCall(call);
    return {
      crs,
      name: stations.get(crs).name,
      scheduled,
      expected: time.expected,
      actual: null,
      platform: '10',
      state,
      arrival: index === 0 ? null : { ...time, isActual: ['at', 'passed'].includes(state) },
      departure: index === stops.length - 1 ? null : { ...time, isActual: state === 'passed' },
    };
  });
  return {
    ...buildSummary('train', 'RDG 08:02', null),
    callingPoints,
    finalArrival: callingPoints.at(-1).arrival.expectedAt,
    state: 'tracking',
    stale: false,
    fetchedAt: toDateTime('08:00'),
    ...overrides,
  };
}

/** Each of `legs` is "TWY,MAI>RDG". */
export function buildLegs(...legs) {
  return legs.map((leg) => {
    const [sourceCrs, destCrs] = leg.split('>').map((side) => side.split(',').filter(Boolean));
    return { sourceCrs, destCrs };
  });
}

/** Builds a journey's card from `services`. `states` overrides the state of a pair, by its key. */
export function buildCard(
  legTexts,
  services,
  { time = '08:00', states = {}, isLive = true, ...input } = {},
) {
  const legs = buildLegs(...legTexts);
  const boards = {};
  for (const { sourceCrs, destCrs } of legs) {
    for (const key of sourceCrs.flatMap((from) => destCrs.map((to) => `${from}-${to}`))) {
      const pairServices = services.filter(({ fromCrs, toCrs }) => `${fromCrs}-${toCrs}` === key);
      const board = mergeBoard(undefined, buildReply(pairServices), {
        ...DEFAULT_SPAN,
        untilMinutes: 360,
        earlier: input.showsEarlier ?? false,
      });
      boards[key] = { board, isLive, failure: null, ...states[key]?.(board) };
    }
  }
  return buildJourneyCard({
    journey: { id: 'trip', legs },
    boards,
    tracked: null,
    showsEarlier: false,
    stations,
    now: toEpochMs(time),
    ...input,
  });
}
