import * as fc from 'fast-check';
import { buildOptions } from '@/features/home/model/optionSearch';

const MINUTE = 60_000;

// The reference implementation lists every combination and applies the rules one at a time.

const getMargin = (inbound, onward) => (onward.departMs - inbound.arriveMs) / MINUTE;
const listChanges = (chain) => chain.slice(1).map((onward, index) => [chain[index], onward]);
const isSameTrain = ([inbound, onward]) => inbound.serviceId === onward.serviceId;
const getId = (chain) => chain.map((ride) => ride.serviceId).join(' ');
const getOrder = (chain) => [
  chain.at(-1).arriveMs ?? chain.at(-1).departMs,
  ...chain.map((ride) => ride.departMs),
];

function sortBy(items, getKey) {
  return items.toSorted((a, b) => {
    const [keyA, keyB] = [getKey(a), getKey(b)];
    const index = keyA.findIndex((value, position) => value !== keyB[position]);
    if (index < 0) return 0;
    return keyA[index] < keyB[index] ? -1 : 1;
  });
}

function listMargins(chain) {
  return listChanges(chain).map(([inbound, onward]) => {
    if (isSameTrain([inbound, onward])) return 5;
    return inbound.arriveAt && onward.departAt ? getMargin(inbound, onward) : 0;
  });
}

function listValidChains(legs, minMargin) {
  const isValidChange = ([inbound, onward]) =>
    inbound.toCrs === onward.fromCrs &&
    (isSameTrain([inbound, onward]) ||
      (getMargin(inbound, onward) >= minMargin && getMargin(inbound, onward) <= 120));
  const chains = legs
    .reduce(
      (partial, rides) => partial.flatMap((chain) => rides.map((ride) => [...chain, ride])),
      [[]],
    )
    .filter((chain) => listChanges(chain).every(isValidChange));
  const bestFirst = sortBy(chains, (chain) => [
    -Math.min(5, ...listMargins(chain)),
    ...getOrder(chain).slice(0, 2),
    ...listMargins(chain).map((margin) => -margin),
    ...getOrder(chain),
  ]);
  return sortBy(removeDuplicates(bestFirst), (chain) => [...getOrder(chain), getId(chain)]);
}

function removeDuplicates(chains) {
  const ids = chains.map(getId);
  return chains.filter((_, index) => ids.indexOf(ids[index]) === index);
}

function buildOptionsByBruteForce(legs) {
  const isGreen = (chain) => chain.at(-1).toCrs !== null && Math.min(...listMargins(chain)) >= 5;
  const known = listValidChains(
    legs.map((rides) => rides.filter((ride) => ride.departAt)),
    -5,
  ).filter(
    (chain, index, all) =>
      !isGreen(chain) ||
      !all
        .slice(0, index)
        .some((other) => isGreen(other) && other[0].serviceId === chain[0].serviceId),
  );
  const unknown = legs.flatMap((rides, legIndex) =>
    [...new Set(rides.filter((ride) => !ride.departAt).map((ride) => ride.serviceId))].flatMap(
      (serviceId) =>
        listValidChains(
          legs.with(
            legIndex,
            rides.filter((ride) => ride.serviceId === serviceId),
          ),
          0,
        ).slice(0, 1),
    ),
  );
  return removeDuplicates([
    ...known,
    ...sortBy(unknown, (chain) => [...getOrder(chain), getId(chain)]),
  ]).slice(0, 10);
}

// Trains run along a line of eight stations. Leg n goes from stations 2n and 2n + 1 to the next two.
const trainArbitrary = fc.record({
  legIndex: fc.nat(2),
  legCount: fc.constantFrom(1, 1, 1, 2),
  startMinute: fc.oneof(fc.nat(25), fc.nat(170)),
  runMinutes: fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 8, maxLength: 8 }),
  skippedStations: fc.array(fc.nat(7), { maxLength: 4 }),
  isDelayed: fc.nat(7).map((value) => value === 3),
});

function createRides(train, serviceId, legIndex, isBlank) {
  if (legIndex < train.legIndex || legIndex >= train.legIndex + train.legCount) return [];
  const getTime = (station) =>
    (train.startMinute +
      train.runMinutes.slice(0, station).reduce((sum, minutes) => sum + minutes, 0)) *
    MINUTE;
  const listCalls = (first) =>
    [first, first + 1].filter((station) => !train.skippedStations.includes(station));
  const getEstimate = (station) =>
    train.isDelayed || station === null ? null : new Date(getTime(station)).toISOString();
  return listCalls(2 * legIndex).flatMap((from) =>
    (isBlank ? [null] : listCalls(2 * legIndex + 2)).map((to) => ({
      serviceId,
      fromCrs: `S${from}`,
      toCrs: to && `S${to}`,
      scheduledDepartAt: new Date(getTime(from)).toISOString(),
      departMs: getTime(from),
      arriveMs: to && getTime(to),
      departAt: getEstimate(from),
      arriveAt: getEstimate(to),
    })),
  );
}

test('buildOptions agrees with brute force on random timetables', () => {
  let fullListCount = 0;
  fc.assert(
    fc.property(
      fc.array(trainArbitrary, { minLength: 3, maxLength: 18, size: 'max' }),
      fc.constantFrom(2, 3),
      fc.boolean(),
      (trains, legCount, endsBlank) => {
        const legs = Array.from({ length: legCount }, (_, legIndex) =>
          trains.flatMap((train, index) =>
            createRides(train, `T${index}`, legIndex, endsBlank && legIndex === legCount - 1),
          ),
        );
        const summarize = (chain) => [getId(chain), ...getOrder(chain), ...listMargins(chain)];

        const expected = buildOptionsByBruteForce(legs).map(summarize);

        expect(buildOptions(legs).map(({ rides }) => summarize(rides))).toEqual(expected);
        if (expected.length === 10) fullListCount++;
      },
    ),
    { seed: 20270112, numRuns: 600 },
  );
  // The search's early exit is exercised only when the list fills.
  expect(fullListCount).toBeGreaterThan(100);
});
