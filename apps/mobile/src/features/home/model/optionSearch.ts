import type { Ride } from '@/features/trains';
import { canConnect, getArrivalMs, MIN_MARGIN_MINUTES } from './connection';
import { groupByService } from './groupRides';
import {
  compareKeys,
  compareOptions,
  createOption,
  getOptionId,
  getVariantKey,
  isAllGreen,
  type ItineraryOption,
} from './option';
import { filterConnectingRides, filterInboundLegs, filterReachableRides } from './reachability';

export const MAX_OPTIONS = 10;

/** This many last-leg rides share one scan of the earlier legs. */
const BATCH_SIZE = 16;

/** The candidate rides of each leg, in journey order. */
export type LegCandidates = readonly (readonly Ride[])[];

/** Returns each of `chains` preceded by each of `rides` that connects with it. */
function prependRides(chains: Ride[][], rides: readonly Ride[], minMargin: number): Ride[][] {
  const longerChains: Ride[][] = [];
  for (const chain of chains) {
    for (const ride of rides) {
      if (!chain[0] || canConnect(ride, chain[0], minMargin)) longerChains.push([ride, ...chain]);
    }
  }
  return longerChains;
}

function listChains(legs: LegCandidates, minMargin: number): Ride[][] {
  return legs.reduceRight<Ride[][]>(
    (chains, rides) => prependRides(chains, rides, minMargin),
    [[]],
  );
}

/** A later start or a later finish on the same train changes no margin, so it is never chosen. */
function removeSlowerEnds(trainRidesByLeg: Ride[][]): Ride[][] {
  const startsSooner = (other: Ride, ride: Ride) =>
    other.toCrs === ride.toCrs &&
    other.arriveMs === ride.arriveMs &&
    other.departMs < ride.departMs;
  const finishesSooner = (other: Ride, ride: Ride) =>
    other.fromCrs === ride.fromCrs &&
    other.departMs === ride.departMs &&
    getArrivalMs(other) < getArrivalMs(ride);

  return trainRidesByLeg.map((rides, legIndex) => {
    if (legIndex > 0 && legIndex < trainRidesByLeg.length - 1) return rides;
    const isBetter = legIndex === 0 ? startsSooner : finishesSooner;
    return rides.filter((ride) => !rides.some((other) => isBetter(other, ride)));
  });
}

function chooseVariant(chains: Ride[][]): Ride[] {
  return chains
    .map((rides) => ({ rides, key: getVariantKey(rides) }))
    .reduce((best, variant) => (compareKeys(variant.key, best.key) < 0 ? variant : best)).rides;
}

/** Sorts `options`, and keeps only the first all-green option of each first train. */
function rankOptions(options: ItineraryOption[]): ItineraryOption[] {
  const greenFirstTrains = new Set<string | undefined>();
  return options.sort(compareOptions).filter((option) => {
    if (option.rides.at(-1)?.toCrs === null || !isAllGreen(option)) return true;
    const firstTrain = option.rides[0]?.serviceId;
    const isFirstGreen = !greenFirstTrains.has(firstTrain);
    greenFirstTrains.add(firstTrain);
    return isFirstGreen;
  });
}

/**
 * Returns the first `limit` options. It visits last-leg rides by arrival and first-leg rides by
 * departure, which is the result's order, so it stops as soon as the list is full.
 */
function searchOptions(
  candidates: LegCandidates,
  limit: number,
  minMargin: number,
): ItineraryOption[] {
  const legs = filterReachableRides(candidates, minMargin);
  const ridesByService = legs.map(groupByService);
  const lastRides = [...(legs.at(-1) ?? [])].sort((a, b) => getArrivalMs(a) - getArrivalMs(b));
  const visitedIds = new Set<string>();
  let ranked: ItineraryOption[] = [];

  function isPastLimit(keyPrefix: number[]): boolean {
    const lastOption = ranked[limit - 1];
    return lastOption !== undefined && compareKeys(keyPrefix, lastOption.sortKey) > 0;
  }

  function addOptions(chains: Ride[][]): void {
    for (const chain of chains) {
      const id = getOptionId(chain);
      if (visitedIds.has(id)) continue;
      visitedIds.add(id);
      const sameTrains = chain.map(
        (ride, legIndex) => ridesByService[legIndex]?.get(ride.serviceId) ?? [],
      );
      ranked.push(createOption(chooseVariant(listChains(removeSlowerEnds(sameTrains), minMargin))));
    }
    if (chains.length > 0) ranked = rankOptions(ranked).slice(0, limit);
  }

  function visitLastRide(lastRide: Ride, [firstRides = [], ...middleLegs]: LegCandidates): void {
    const onwardChains = listChains([...middleLegs, [lastRide]], minMargin);
    const secondRides = onwardChains.flatMap((chain) => chain.slice(0, 1));
    const connectingRides = filterConnectingRides(firstRides, secondRides, minMargin);
    for (const firstRide of connectingRides.sort((a, b) => a.departMs - b.departMs)) {
      if (isPastLimit([getArrivalMs(lastRide), firstRide.departMs])) return;
      addOptions(prependRides(onwardChains, [firstRide], minMargin));
    }
  }

  for (let start = 0; start < lastRides.length; start += BATCH_SIZE) {
    const batch = lastRides.slice(start, start + BATCH_SIZE);
    const inboundLegs = filterInboundLegs(legs.slice(0, -1), batch, minMargin);
    for (const lastRide of batch) {
      if (isPastLimit([getArrivalMs(lastRide)])) return ranked;
      visitLastRide(lastRide, inboundLegs);
    }
  }
  return ranked;
}

/** True when `ride` has no time at a station where that time decides a margin or the order. */
function lacksEstimate(ride: Ride, isLastLeg: boolean): boolean {
  const lacksScheduledArrival = ride.toCrs !== null && ride.arriveMs === null;
  return ride.departAt === null || (isLastLeg ? lacksScheduledArrival : ride.arriveAt === null);
}

/** Gives each train without an estimate one option, by its scheduled times. */
function buildUnknownOptions(legs: LegCandidates): ItineraryOption[] {
  return legs
    .flatMap((rides, legIndex) => {
      const delayedRides = rides.filter((ride) =>
        lacksEstimate(ride, legIndex === legs.length - 1),
      );
      return [...groupByService(delayedRides).values()].flatMap((trainRides) =>
        searchOptions(
          legs.map((leg, index) => (index === legIndex ? trainRides : leg)),
          1,
          0,
        ),
      );
    })
    .sort(compareOptions);
}

/** Returns at most `MAX_OPTIONS` options for two or three legs of rides that are not cancelled. */
export function buildOptions(legs: LegCandidates): ItineraryOption[] {
  const estimatedLegs = legs.map((rides, index) =>
    rides.filter((ride) => !lacksEstimate(ride, index === legs.length - 1)),
  );
  const options = searchOptions(estimatedLegs, MAX_OPTIONS, MIN_MARGIN_MINUTES);
  if (options.length === MAX_OPTIONS) return options;
  for (const option of buildUnknownOptions(legs)) {
    if (!options.some(({ id }) => id === option.id)) options.push(option);
  }
  return options.slice(0, MAX_OPTIONS);
}

/** Returns the options that start with one of `departedRides`, newest first train first. */
export function buildEarlierOptions(
  departedRides: readonly Ride[],
  onwardLegs: LegCandidates,
): ItineraryOption[] {
  const options: ItineraryOption[] = [];
  const newestFirst = [...departedRides].sort((a, b) => b.departMs - a.departMs);
  for (const trainRides of groupByService(newestFirst).values()) {
    if (options.length >= MAX_OPTIONS) break;
    options.push(...buildOptions([trainRides, ...onwardLegs]));
  }
  return options.slice(0, MAX_OPTIONS);
}
