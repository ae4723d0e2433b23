import type { VehicleMode } from '@rightaway/shared';
import { mapIdentity } from './map-identity';
import { isPassengerLocation, mapStops } from './map-stops';
import type { BoardRow } from './model';
import type { RawBoard, RawLocation, RawRow } from './reply-schemas';

interface RowContext {
  board: RawBoard;
  mode: VehicleMode;
  /** The instant of the row's scheduled departure. */
  scheduledAt: number;
}

function joinNames(endPoints: RawRow['destination']): string {
  return [...new Set(endPoints?.map(({ locationName }) => locationName))].join(' & ');
}

function isPassengerRow(row: RawRow): boolean {
  if (row.isPassengerService === false) return false;
  return isPassengerLocation(row) && !row.isOperationalCall && !row.filterLocationOperational;
}

/** A train that is cut short keeps its scheduled departure at the new terminus, uncancelled. */
function isCutShortAt(crs: string, row: RawRow): boolean {
  const laterCalls = row.subsequentLocations?.filter(isPassengerLocation) ?? [];
  if (laterCalls.length > 0) return laterCalls.every(({ isCancelled }) => isCancelled);
  // A circular train also terminates at `crs`, but its departure has a live time or type.
  const hasLiveDeparture =
    Boolean(row.etd ?? row.atd) || (row.departureType ?? 'Forecast') !== 'Forecast';
  const destinations = row.currentDestinations ?? row.destination;
  return !hasLiveDeparture && Boolean(destinations?.every((terminus) => terminus.crs === crs));
}

/** Returns null for a row that must not be shown to passengers. */
export function mapRow(row: RawRow, { board, mode, scheduledAt }: RowContext): BoardRow | null {
  if (!isPassengerRow(row)) return null;
  const sourceLocation: RawLocation = {
    ...row,
    crs: board.crs,
    locationName: board.locationName,
    tiploc: row.formation?.tiploc,
    platformIsHidden: board.platformsAreHidden === true || row.platformIsHidden,
    isCancelled: row.isCancelled === true || isCutShortAt(board.crs, row),
  };
  const [source, ...laterStops] = mapStops([sourceLocation, ...(row.subsequentLocations ?? [])], {
    mode,
    routeStart: scheduledAt,
    formations: row.formation ? [row.formation] : [],
  });
  if (!source?.departure) return null;
  const destinations = row.currentDestinations ?? row.destination;
  return {
    ...mapIdentity(row, mode),
    originName: joinNames(row.currentOrigins ?? row.origin),
    destinationName: joinNames(destinations),
    // With several termini, one route text would seem to apply to all of them.
    via: destinations?.length === 1 ? (destinations[0]?.via ?? null) : null,
    source: { ...source, arrival: null, departure: source.departure },
    laterStops: row.subsequentLocations ? laterStops : null,
    isDestinationCancelled: row.filterLocationCancelled ?? false,
  };
}
