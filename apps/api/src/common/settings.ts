import type { DestinationStream } from 'pino';
import * as z from 'zod';
import { formatIssues } from './zod-issues';

const PROVIDER_ORIGIN = 'https://api1.raildata.org.uk';

const keySchema = z.string({ error: 'is required' });

const integerSchema = z.coerce.number({ error: 'must be an integer' }).int('must be an integer');

const listSchema = z.string().transform((list) => list.split(/[\s,]+/).filter(Boolean));

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });

const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

function createProductUrlSchema(defaultSlug: string) {
  return httpUrlSchema
    .transform((url) => url.replace(/\/+$/, ''))
    .default(`${PROVIDER_ORIGIN}/${defaultSlug}`);
}

const environmentSchema = z
  .object({
    PORT: integerSchema.min(0).max(65_535).default(3000),
    HOST: z.string().default('0.0.0.0'),
    RAIL_BOARD_KEY: keySchema,
    RAIL_SERVICE_KEY: keySchema,
    RAIL_REFERENCE_KEY: keySchema.optional(),
    RAIL_BOARD_URL: createProductUrlSchema('1010-live-departure-board---staff-version1_0'),
    RAIL_SERVICE_URL: createProductUrlSchema('1010-query-services-and-service-details1_0'),
    RAIL_REFERENCE_URL: createProductUrlSchema('1010-reference-data1_0'),
    RAIL_CALLS_PER_SECOND: integerSchema.positive().default(40),
    TIMETABLE_SOURCE: z.string().optional(),
    RATE_LIMIT_PER_MINUTE: integerSchema.positive().default(3000),
    TRUST_PROXY: listSchema.pipe(z.array(proxySchema)).default([]),
    CORS_ORIGINS: listSchema
      .pipe(z.array(httpUrlSchema.transform((url) => new URL(url).origin)))
      .default([]),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['silent', 'error', 'warn', 'info', 'debug']))
      .default('info'),
  })
  .transform((variables) => ({
    port: variables.PORT,
    host: variables.HOST,
    railBoardKey: variables.RAIL_BOARD_KEY,
    railServiceKey: variables.RAIL_SERVICE_KEY,
    railReferenceKey: variables.RAIL_REFERENCE_KEY,
    railBoardUrl: variables.RAIL_BOARD_URL,
    railServiceUrl: variables.RAIL_SERVICE_URL,
    railReferenceUrl: variables.RAIL_REFERENCE_URL,
    railCallsPerSecond: variables.RAIL_CALLS_PER_SECOND,
    timetableSource: variables.TIMETABLE_SOURCE,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxies: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    logLevel: variables.LOG_LEVEL,
  }));

export interface Settings extends z.infer<typeof environmentSchema> {
  /** Receives the log lines in place of standard output. */
  logStream?: DestinationStream;
}

export const SETTINGS = Symbol('SETTINGS');

/** Validates `environment`. A blank variable counts as unset. Errors name each bad variable. */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()] as const)
    .filter(([, value]) => value);
  const result = environmentSchema.safeParse(Object.fromEntries(variables));
  if (!result.success) throw new Error(`Invalid settings. ${formatIssues(result.error)}`);
  return result.data;
}
