import type { Portion, VehicleMode } from '@rightaway/shared';
import type { Fetched } from '../common/fetch-cache';

// The provider's data in our own terms. Train times are epoch milliseconds at whole minutes.

/** An arrival or a departure. */
export interface StopEvent {
  scheduledAt: number;
  /** Set when `report` is "actual" or "forecast". */
  liveAt: number | null;
  /** "delayed" is late by an unknown amount. "unlogged" has happened, at an unknown time. */
  report: 'actual' | 'forecast' | 'delayed' | 'unlogged' | 'none';
}

/** Another service that this one divides from or joins. */
export interface Association {
  kind: Portion['kind'];
  serviceId: string;
  destinationCrs: string | null;
  isCancelled: boolean;
}

export interface ReasonCodes {
  cancelReasonCode: number | null;
  delayReasonCode: number | null;
}

/** A passenger stop, or any other location where the train divides or joins. */
export interface Stop extends ReasonCodes {
  /** Null where the location must not be shown to passengers. */
  crs: string | null;
  locationId: string | null;
  name: string;
  arrival: StopEvent | null;
  departure: StopEvent | null;
  platform: string | null;
  carriages: number | null;
  isCancelled: boolean;
  /** True when a departure was reported here, or any actual time further along the route. */
  isPassed: boolean;
  associations: Association[];
  /** The end of the train that a divide here detaches, when that is certain. */
  detachedEnd: Portion['position'];
}

export interface ServiceIdentity extends ReasonCodes {
  serviceId: string;
  mode: VehicleMode;
  operatorName: string | null;
  operatorCode: string | null;
}

export interface Service extends ServiceIdentity, Fetched {
  stops: Stop[];
}

export interface BoardRow extends ServiceIdentity {
  originName: string;
  destinationName: string;
  via: string | null;
  /** The call at the board's station. */
  source: Stop & { departure: StopEvent };
  /** Null on a plain board, which has no calling points. */
  laterStops: Stop[] | null;
  /** True when the service no longer calls at the station that the board is filtered by. */
  isDestinationCancelled: boolean;
}

export interface Board extends Fetched {
  rows: BoardRow[];
  notices: string[];
  /** How many rows the provider sent, including hidden and unreadable ones. */
  receivedRowCount: number;
  unreadableRowCount: number;
  /** True when the row limit was reached before the end of the window. */
  isTruncated: boolean;
  /** The scheduled departure of the last row, including rows hidden from passengers. */
  lastScheduledAt: number | null;
}

export interface BoardPage extends Board {
  /** The page lists every departure from its start up to, but excluding, this instant. */
  coveredUntil: number;
}

export interface PageQuery {
  fromCrs: string;
  toCrs: string | null;
  mode: 'train' | 'bus';
  /** Detailed pages have calling points, but few rows and a window of under two hours. */
  isDetailed: boolean;
  start: number;
  windowMinutes: number;
}

export type ReasonTexts = ReadonlyMap<number, { delay: string | null; cancel: string | null }>;
