import { MS_PER_MINUTE } from '@rightaway/shared';
import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';
import { ApiError } from './api-error';
import type { Clock } from './clock';
import { sendError } from './error-filter';
import { roundDown } from './instants';

const MAX_CALLER_COUNT = 100_000;

/** Limits each caller's address to `limit` requests in each minute of `clock`. */
export function addRateLimit(fastify: FastifyInstance, limit: number, clock: Clock): void {
  const requestCounts = new LRUCache<string, number>({ max: MAX_CALLER_COUNT });
  let windowStart = 0;

  fastify.addHook('onRequest', ({ ip }, reply, done) => {
    const now = clock.now();
    if (windowStart !== roundDown(now, MS_PER_MINUTE)) {
      windowStart = roundDown(now, MS_PER_MINUTE);
      requestCounts.clear();
    }
    const requestCount = (requestCounts.get(ip) ?? 0) + 1;
    requestCounts.set(ip, requestCount);
    if (requestCount <= limit) {
      done();
      return;
    }
    reply.header('retry-after', Math.ceil((windowStart + MS_PER_MINUTE - now) / 1000));
    sendError(reply, new ApiError(429, 'rate_limited', `More than ${limit} requests a minute`));
  });
}
