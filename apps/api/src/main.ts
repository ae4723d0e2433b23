import { createServer, parseSettings, systemClock } from './index';

try {
  const settings = parseSettings(process.env);
  const app = await createServer({ settings, clock: systemClock });
  app.enableShutdownHooks();
  await app.listen(settings.port, settings.host);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
