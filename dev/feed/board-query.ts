import { DateTime } from 'luxon';
import * as z from 'zod';
import { getItem } from '../arrays';
import type { DepartureQuery } from '../live/departures';
import { isKnownCrs } from '../network/stations';
import { LONDON_ZONE, MINUTE_MS } from '../schedule/london-time';

export const BOARD_OPERATIONS = {
  GetDepBoardWithDetails: { hasDetails: true, maxRowCount: 9, maxWindowMinutes: 120 },
  GetDepartureBoardByCRS: { hasDetails: false, maxRowCount: 149, maxWindowMinutes: 1440 },
};

type BoardLimits = (typeof BOARD_OPERATIONS)[keyof typeof BOARD_OPERATIONS];

export interface BoardQuery extends DepartureQuery {
  filterCrs?: string;
  rowCount: number;
  hasDetails: boolean;
}

const MODE_BY_LETTER = { P: 'train', B: 'bus', S: 'ferry' } as const;

const crsSchema = z.string().refine(isKnownCrs, 'Invalid crs code supplied');

const parametersSchema = z.object({
  crs: crsSchema,
  time: z
    .string()
    .transform((time) => DateTime.fromFormat(time, "yyyyMMdd'T'HHmmss", { zone: LONDON_ZONE }))
    .refine((time) => time.isValid, 'Invalid time supplied'),
  numRows: z.coerce.number().int().positive().default(10),
  timeWindow: z.coerce.number().int().nonnegative().default(120),
  filterCRS: crsSchema.optional(),
  filterCrs: crsSchema.optional(),
  filterType: z.literal('to').optional(),
  services: z.enum(['P', 'B', 'S']).default('P'),
});

/** A wall-clock time in October's repeated hour means whichever occurrence is nearer `now`. */
function resolveWallClock(time: DateTime, now: number): number {
  const instants = time.getPossibleOffsets().map((candidate) => candidate.toMillis());
  instants.sort((first, second) => Math.abs(first - now) - Math.abs(second - now));
  return getItem(instants, 0);
}

/** Throws a ZodError when `parameters`, from the path and the query string, are invalid. */
export function parseBoardQuery(parameters: unknown, limits: BoardLimits, now: number): BoardQuery {
  const parsed = parametersSchema.parse(parameters);
  const startAt = resolveWallClock(parsed.time, now);
  return {
    crs: parsed.crs,
    mode: MODE_BY_LETTER[parsed.services],
    startAt,
    endAt: startAt + Math.min(parsed.timeWindow, limits.maxWindowMinutes) * MINUTE_MS,
    filterCrs: parsed.filterCRS ?? parsed.filterCrs,
    rowCount: Math.min(parsed.numRows, limits.maxRowCount),
    hasDetails: limits.hasDetails,
  };
}
