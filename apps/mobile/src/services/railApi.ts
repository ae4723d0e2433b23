import type {
  DepartureBoard,
  PlannedRoute,
  PlanRequest,
  Readiness,
  Station,
  TrackedService,
} from '@rightaway/shared';
import { createContext, use } from 'react';

export interface DeparturesRequest {
  fromCrs: string;
  toCrs: string | null;
  after?: string;
  until?: string;
  earlier: boolean;
}

export interface StationList {
  etag: string | null;
  stations: Station[];
}

/** The server's HTTP API. Every method rejects with a `RailApiError`. */
export interface RailApi {
  getDepartures(request: DeparturesRequest, signal: AbortSignal): Promise<DepartureBoard>;
  getService(serviceId: string, toCrs: string | null, signal: AbortSignal): Promise<TrackedService>;
  /** Resolves to null when the list still matches `etag`. */
  getStations(etag: string | null): Promise<StationList | null>;
  planRoutes(request: PlanRequest): Promise<PlannedRoute[]>;
  getReadiness(): Promise<Readiness>;
  checkHealth(): Promise<void>;
}

export type FailureKind =
  'offline' | 'timeout' | 'busy' | 'badRequest' | 'notFound' | 'unavailable';

export class RailApiError extends Error {
  constructor(
    readonly kind: FailureKind,
    /** The `error.code` of the server's reply. */
    readonly code: string | null = null,
  ) {
    super(`Rail API request failed: kind=${kind}, code=${String(code)}`);
  }
}

export function getFailureKind(error: Error): FailureKind {
  return error instanceof RailApiError ? error.kind : 'unavailable';
}

export const RailApiContext = createContext<RailApi | null>(null);

export function useRailApi(): RailApi {
  const railApi = use(RailApiContext);
  if (!railApi) throw new Error('useRailApi requires a RailApiContext provider.');
  return railApi;
}
