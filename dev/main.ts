// The entry point of `npm run dev`: the stand-in, the real API server on top of it, and Expo.
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { createServer, parseSettings, systemClock } from '@rightaway/api';
import { spawnExpo } from './launcher/expo';
import { findLanAddress } from './launcher/lan-address';
import { assertPortAvailable, parsePorts } from './launcher/ports';
import { startStandIn } from './stand-in';

const LOOPBACK_ADDRESS = '127.0.0.1';
const ALL_INTERFACES = '0.0.0.0';

/** Runs until a signal arrives or Expo exits, and returns the exit code. */
async function runServers(): Promise<number> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } });
  const isLan = values.lan;
  const address = isLan ? findLanAddress(networkInterfaces()) : LOOPBACK_ADDRESS;
  const apiHost = isLan ? ALL_INTERFACES : LOOPBACK_ADDRESS;
  const { apiPort, appPort } = parsePorts(process.env);
  await assertPortAvailable(apiPort, apiHost, 'PORT');
  await assertPortAvailable(appPort, 'localhost', 'APP_PORT');

  const standIn = await startStandIn({ clock: systemClock, network: 'sample' });
  const appHosts = new Set(['localhost', LOOPBACK_ADDRESS, address]);
  const settings = parseSettings({
    ...standIn.serverEnv,
    CORS_ORIGINS: [...appHosts].map((host) => `http://${host}:${appPort}`).join(','),
    LOG_LEVEL: 'warn',
  });
  const api = await createServer({ settings, clock: systemClock });
  await api.listen(apiPort, apiHost);

  const apiUrl = `http://${address}:${apiPort}`;
  const expo = spawnExpo({ port: appPort, apiUrl, isLan });
  // 'exit' covers a crash of this process, which would otherwise leave Expo running.
  for (const event of ['SIGINT', 'SIGTERM', 'exit']) process.on(event, () => expo.kill());
  console.log(`Rightaway is starting with sample data. API: ${apiUrl}`);
  console.log(`Open http://localhost:${appPort}`);

  await once(expo, 'exit');
  await api.close();
  await standIn.close();
  return expo.killed ? 0 : (expo.exitCode ?? 1);
}

try {
  process.exitCode = await runServers();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
