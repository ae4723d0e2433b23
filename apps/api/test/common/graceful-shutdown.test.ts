import { fastify } from 'fastify';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import { addGracefulShutdown, SHUTDOWN_GRACE_MS } from '../../src/common/graceful-shutdown';
import { assertFields } from '../support/assertions';
import { startServer } from '../support/test-server';

// Under the 72 s for which an idle connection would otherwise stay open.
const options = { timeout: 30_000 };

/** `receivedText` resolves when the server closes the connection. */
async function openConnection(httpServer) {
  const socket = connect({ port: httpServer.address().port, host: '127.0.0.1' });
  await once(httpServer, 'connection');
  return { socket, receivedText: text(socket) };
}

/** Has none of the application's timers, which could not be cleared once timers are mocked. */
async function startBareServer() {
  const app = fastify();
  addGracefulShutdown(app);
  await app.listen({ port: 0, host: '127.0.0.1' });
  return { app, httpServer: app.server, ...(await openConnection(app.server)) };
}

test('shutdown answers a request in progress, then closes its connection', options, async (t) => {
  const { app, standIn } = await startServer(t);
  const httpServer = await app.listen(0, '127.0.0.1');
  const { socket, receivedText } = await openConnection(httpServer);
  standIn.setFault({ latencyMs: 100 });
  socket.write('GET /departures?from=RDG&to=PAD HTTP/1.1\r\nHost: localhost\r\n\r\n');
  await once(httpServer, 'request');

  await app.close();

  const [, body] = (await receivedText).split('\r\n\r\n');
  assertFields(JSON.parse(body), { services: [], truncated: false });
});

test('shutdown closes an unused connection without waiting', options, async (t) => {
  const { app, receivedText } = await startBareServer();
  t.mock.timers.enable({ apis: ['setTimeout'] });

  await app.close();

  assert.equal(await receivedText, '');
});

test('shutdown drops an unfinished request after the grace period', options, async (t) => {
  const { app, httpServer, socket, receivedText } = await startBareServer();
  socket.write('POST /plan HTTP/1.1\r\nHost: localhost\r\n');
  socket.write('Content-Type: application/json\r\nContent-Length: 100\r\n\r\n{');
  await once(httpServer, 'request');
  t.mock.timers.enable({ apis: ['setTimeout'] });

  const pendingClose = app.close();
  while (httpServer.listening) await setImmediate();
  t.mock.timers.tick(SHUTDOWN_GRACE_MS);
  await pendingClose;

  assert.equal(await receivedText, '');
});
