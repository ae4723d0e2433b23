import type { Ride } from '@/features/trains';

/** Groups the rides of each train. Hermes cannot be relied on for `Map.groupBy`. */
export function groupByService(rides: readonly Ride[]): Map<string, Ride[]> {
  const groups = new Map<string, Ride[]>();
  for (const ride of rides) {
    const group = groups.get(ride.serviceId);
    if (group) group.push(ride);
    else groups.set(ride.serviceId, [ride]);
  }
  return groups;
}
