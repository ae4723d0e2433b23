import {
  departureBoardSchema,
  errorReplySchema,
  plannedRouteSchema,
  readinessSchema,
  stationSchema,
  trackedServiceSchema,
} from '@rightaway/shared';
import { AxiosError, create, isAxiosError, type AxiosRequestConfig } from 'axios';
import type { ZodType } from 'zod';
import { setOffline } from './connectivity';
import { RailApiError, type FailureKind, type RailApi } from './railApi';

const REQUEST_TIMEOUT_MS = 10_000;
/** Thirty requests at once drop frames, and the server spaces its own calls this far apart. */
const BOARD_SPACING_MS = 25;
const NOT_MODIFIED = 304;

const failureKindByStatus: Partial<Record<number, FailureKind>> = {
  400: 'badRequest',
  404: 'notFound',
  429: 'busy',
  503: 'busy',
  504: 'timeout',
};

function convertError(error: AxiosError, elapsedMs: number): Error {
  if (error.code === AxiosError.ERR_CANCELED) return error;
  // Android reports a timeout as a network error, so the elapsed time is checked too.
  if (error.code === AxiosError.ETIMEDOUT || elapsedMs >= REQUEST_TIMEOUT_MS)
    return new RailApiError('timeout');
  setOffline(!error.response);
  if (!error.response) return new RailApiError('offline');
  return new RailApiError(
    failureKindByStatus[error.response.status] ?? 'unavailable',
    errorReplySchema.safeParse(error.response.data).data?.error.code,
  );
}

/** A Wi-Fi login page also answers 200, so every body is validated. */
function parseBody<Body>(schema: ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  if (!result.success) throw new RailApiError('unavailable');
  return result.data;
}

export function createHttpRailApi(baseURL: string | undefined): RailApi {
  const client = create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest(config: AxiosRequestConfig) {
    const startMs = performance.now();
    const response = await client.request<unknown>(config).catch((error: unknown) => {
      throw isAxiosError(error) ? convertError(error, performance.now() - startMs) : error;
    });
    setOffline(false);
    return response;
  }

  let nextBoardSlot = Promise.resolve();
  function waitForBoardSlot(): Promise<void> {
    const slot = nextBoardSlot;
    nextBoardSlot = slot.then(
      () => new Promise((resolve) => setTimeout(resolve, BOARD_SPACING_MS)),
    );
    return slot;
  }

  return {
    async getDepartures({ fromCrs, toCrs, after, until, earlier }, signal) {
      await waitForBoardSlot();
      const params = { from: fromCrs, to: toCrs ?? 'none', after, until, earlier: earlier || null };
      const response = await sendRequest({ url: '/departures', params, signal });
      return parseBody(departureBoardSchema, response.data);
    },
    async getService(serviceId, toCrs, signal) {
      const url = `/service/${encodeURIComponent(serviceId)}`;
      const response = await sendRequest({ url, params: { to: toCrs }, signal });
      return parseBody(trackedServiceSchema, response.data);
    },
    async getStations(knownEtag) {
      const response = await sendRequest({
        url: '/stations',
        headers: { 'If-None-Match': knownEtag },
        validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
      });
      if (response.status === NOT_MODIFIED) return null;
      const etag: unknown = response.headers.etag;
      return {
        etag: typeof etag === 'string' ? etag : null,
        stations: parseBody(stationSchema.array(), response.data),
      };
    },
    async planRoutes(request) {
      const response = await sendRequest({ url: '/plan', method: 'post', data: request });
      return parseBody(plannedRouteSchema.array(), response.data);
    },
    async getReadiness() {
      const response = await sendRequest({ url: '/ready' });
      return parseBody(readinessSchema, response.data);
    },
    async checkHealth() {
      await sendRequest({ url: '/health' });
    },
  };
}
