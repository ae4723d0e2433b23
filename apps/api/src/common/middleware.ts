import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { CommonDependencies } from './common.module';
import type { Logger } from './logger';
import { addRateLimit } from './rate-limit';

const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** Runs helmet once: its headers are constant, and setting them on each raw response is slow. */
function createSecurityHeaders(): OutgoingHttpHeaders {
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] },
    },
    // These affect only HTML documents, and the API sends none.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
    referrerPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xFrameOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  const request = new IncomingMessage(new Socket());
  const response = new ServerResponse(request);
  setSecurityHeaders(request, response, () => undefined);
  return response.getHeaders();
}

function addDefaultHeaders(fastify: FastifyInstance): void {
  const headers = { ...createSecurityHeaders(), 'cache-control': 'no-store' };
  fastify.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** Logs the route pattern and not the URL, which names the caller's stations. */
function addRequestLog(fastify: FastifyInstance, logger: Logger): void {
  fastify.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const durationMs = Math.round(reply.elapsedTime);
    const fields = { method, route: routeOptions.url, status: reply.statusCode, durationMs };
    logger.debug(fields, 'Request completed');
    done();
  });
}

export function registerMiddleware(
  app: NestFastifyApplication,
  { settings, clock, logger }: CommonDependencies,
): void {
  const fastify = app.getHttpAdapter().getInstance();
  addDefaultHeaders(fastify);
  if (logger.isLevelEnabled('debug')) addRequestLog(fastify, logger);
  if (settings.corsOrigins.length > 0) {
    app.enableCors({
      origin: settings.corsOrigins,
      methods: ['GET', 'POST'],
      allowedHeaders: ['Content-Type', 'If-None-Match'],
      exposedHeaders: ['ETag', 'Retry-After'],
      maxAge: PREFLIGHT_MAX_AGE_SECONDS,
    });
  }
  addRateLimit(fastify, settings.rateLimitPerMinute, clock);
}
