import { NestFactory } from '@nestjs/core';
import { FastifyAdapter, type NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import type { Clock } from './common/clock';
import { ErrorFilter, MAX_BODY_BYTES } from './common/error-filter';
import { createLogger } from './common/logger';
import type { Settings } from './common/settings';

interface ServerOptions {
  settings: Settings;
  clock: Clock;
}

/** Builds the application. The caller starts it with `listen` and stops it with `close`. */
export async function createServer({
  settings,
  clock,
}: ServerOptions): Promise<NestFastifyApplication> {
  const logger = createLogger(settings);
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot({ settings, clock, logger }),
    new FastifyAdapter({ bodyLimit: MAX_BODY_BYTES }),
    { logger: false, abortOnError: false },
  );
  app.useGlobalFilters(new ErrorFilter(logger));
  app.enableCors({ origin: settings.corsOrigins, exposedHeaders: ['ETag', 'Retry-After'] });
  return app;
}
