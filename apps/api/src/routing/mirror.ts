/**
 * Time reversal. An "arriving by" query is a "departing" query from the destination, on a network
 * in which every trip and link runs backwards and every time is negated.
 */
import { NO_TIME, type Journey, type NetworkInput } from './model';

export function mirrorTime(time: number): number {
  // Subtraction, since unary minus turns 0 into -0.
  return time === NO_TIME ? NO_TIME : 0 - time;
}

function mirrorTimes({ arrival, departure }: { arrival: number; departure: number }) {
  return { departure: mirrorTime(arrival), arrival: mirrorTime(departure) };
}

export function mirrorInput({ stations, trips, calls, links }: NetworkInput): NetworkInput {
  const lastRow = calls.stations.length - 1;
  return {
    stations: stations.map((station) => ({
      ...station,
      operatorChanges: station.operatorChanges.map((change) => ({
        arrivingOperator: change.departingOperator,
        departingOperator: change.arrivingOperator,
        minutes: change.minutes,
      })),
    })),
    trips: trips.map((trip) => ({
      ...trip,
      firstCall: lastRow - trip.lastCall,
      lastCall: lastRow - trip.firstCall,
    })),
    calls: {
      stations: calls.stations.toReversed(),
      arrivals: calls.departures.map(mirrorTime).reverse(),
      departures: calls.arrivals.map(mirrorTime).reverse(),
    },
    links: links.map(({ from, to, mode, windows }) => ({
      from: to,
      to: from,
      mode,
      windows: windows.map(({ start, end, minutes }) => ({
        start: mirrorTime(end + minutes),
        end: mirrorTime(start + minutes),
        minutes,
      })),
    })),
  };
}

export function mirrorJourney(journey: Journey): Journey {
  return {
    ...journey,
    ...mirrorTimes(journey),
    legs: journey.legs.toReversed().map((leg) => ({
      ...leg,
      ...mirrorTimes(leg),
      from: leg.to,
      to: leg.from,
      intermediateCalls: leg.intermediateCalls
        .toReversed()
        .map((call) => ({ ...call, ...mirrorTimes(call) })),
    })),
  };
}
