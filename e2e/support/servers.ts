import type * as Api from '@rightaway/api';
import type { Clock } from '@rightaway/dev';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sirv from 'sirv';
import { ROOT_DIRECTORY, WEB_DIRECTORY } from './build';

const LOOPBACK_ADDRESS = '127.0.0.1';

async function startHttpServer(listener?: RequestListener) {
  const server = createServer(listener).listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  async function close() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }
  return { port, url: `http://${LOOPBACK_ADDRESS}:${port}`, close };
}

export async function findFreePort(): Promise<number> {
  const server = await startHttpServer();
  await server.close();
  return server.port;
}

export function startWebServer() {
  return startHttpServer(sirv(WEB_DIRECTORY, { single: true, etag: true }));
}

interface ApiOptions {
  port: number;
  webUrl: string;
  clock: Clock;
  /** The provider's addresses and keys, and any other settings. */
  serverEnv: Record<string, string>;
}

/** Starts the production build of the server. */
export async function startApiServer({ port, webUrl, clock, serverEnv }: ApiOptions) {
  const buildUrl = pathToFileURL(path.join(ROOT_DIRECTORY, 'apps/api/dist/index.js'));
  const api = (await import(buildUrl.href)) as typeof Api;
  const settings = api.parseSettings({
    ...serverEnv,
    CORS_ORIGINS: webUrl,
    LOG_LEVEL: 'silent',
  });
  const server = await api.createServer({ settings, clock });
  await server.listen(port, LOOPBACK_ADDRESS);
  return server;
}
