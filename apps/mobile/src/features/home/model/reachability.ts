import { MS_PER_MINUTE } from '@rightaway/shared';
import type { Ride } from '@/features/trains';
import { getArrivalMs } from './connection';

// These filters take linear time and ignore the maximum wait. They only remove rides that cannot
// connect, so the search still checks each connection.

function getServiceIds(rides: readonly Ride[]): Set<string> {
  return new Set(rides.map((ride) => ride.serviceId));
}

/** Removes from each later leg the rides that leave before a passenger can be at their station. */
export function filterReachableRides(
  legs: readonly (readonly Ride[])[],
  minMargin: number,
): (readonly Ride[])[] {
  const reachableLegs = legs.slice(0, 1);
  for (const rides of legs.slice(1)) {
    const inboundRides = reachableLegs.at(-1) ?? [];
    const inboundIds = getServiceIds(inboundRides);
    const firstArrivals = new Map<string | null, number>();
    for (const ride of inboundRides) {
      const arrivalMs = getArrivalMs(ride);
      if (arrivalMs < (firstArrivals.get(ride.toCrs) ?? Infinity))
        firstArrivals.set(ride.toCrs, arrivalMs);
    }
    reachableLegs.push(
      rides.filter(
        (ride) =>
          ride.departMs - (firstArrivals.get(ride.fromCrs) ?? Infinity) >=
            minMargin * MS_PER_MINUTE || inboundIds.has(ride.serviceId),
      ),
    );
  }
  return reachableLegs;
}

/** Removes the `rides` that arrive after the last of `onwardRides` has left their station. */
export function filterConnectingRides(
  rides: readonly Ride[],
  onwardRides: readonly Ride[],
  minMargin: number,
): Ride[] {
  const onwardIds = getServiceIds(onwardRides);
  const lastDepartures = new Map<string | null, number>();
  for (const ride of onwardRides) {
    lastDepartures.set(
      ride.fromCrs,
      Math.max(ride.departMs, lastDepartures.get(ride.fromCrs) ?? -Infinity),
    );
  }
  return rides.filter(
    (ride) =>
      (lastDepartures.get(ride.toCrs) ?? -Infinity) - getArrivalMs(ride) >=
        minMargin * MS_PER_MINUTE || onwardIds.has(ride.serviceId),
  );
}

/** Removes from each of `legs` the rides that cannot lead to any of `lastRides`. */
export function filterInboundLegs(
  legs: readonly (readonly Ride[])[],
  lastRides: readonly Ride[],
  minMargin: number,
): Ride[][] {
  const inboundLegs: Ride[][] = [];
  for (const rides of [...legs].reverse()) {
    inboundLegs.unshift(filterConnectingRides(rides, inboundLegs[0] ?? lastRides, minMargin));
  }
  return inboundLegs;
}
