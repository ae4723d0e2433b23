import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import type { FastifyServerOptions } from 'fastify';
import { AppModule } from './app.module';
import type { Clock } from './common/clock';
import { ErrorFilter, MAX_BODY_BYTES, sendError, toClientError } from './common/error-filter';
import { addGracefulShutdown } from './common/graceful-shutdown';
import { createLogger } from './common/logger';
import { registerMiddleware } from './common/middleware';
import type { Settings } from './common/settings';

/** How long a caller may take to send its request. */
const REQUEST_TIMEOUT_MS = 10_000;

interface ServerOptions {
  settings: Settings;
  clock: Clock;
}

function createAdapter({ trustedProxies }: Settings): FastifyAdapter {
  const options: FastifyServerOptions = {
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    // Fastify's own 503 and malformed-URL replies are not in the API's error format.
    return503OnClosing: false,
    frameworkErrors: (_error, _request, reply) => {
      sendError(reply, toClientError(400, 'The URL is malformed or too long'));
    },
  };
  // Middie runs Express-style middleware on every request, and the server has none.
  return new FastifyAdapter({ ...options, skipMiddie: true });
}

/** Builds the application. The caller starts it with `listen` and stops it with `close`. */
export async function createServer({
  settings,
  clock,
}: ServerOptions): Promise<NestFastifyApplication> {
  const logger = createLogger(settings);
  const dependencies = { settings, clock, logger };
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot(dependencies),
    createAdapter(settings),
    // eslint-disable-next-line @typescript-eslint/no-unsafe-class-instance-assignment -- Nest declares its options as a class.
    { logger: false, abortOnError: false },
  );
  app.useGlobalFilters(new ErrorFilter(logger));
  registerMiddleware(app, dependencies);

  const fastify = app.getHttpAdapter().getInstance();
  fastify.addHook('onListen', (done) => {
    logger.info({ url: fastify.listeningOrigin }, 'Server listening');
    done();
  });
  addGracefulShutdown(fastify);
  return app;
}
