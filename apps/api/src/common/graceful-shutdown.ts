import type { FastifyInstance } from 'fastify';
import type { Socket } from 'node:net';

/** Long enough for any request in progress to be answered. */
export const SHUTDOWN_GRACE_MS = 8000;

/** Node's `close` ends only the connections that are between requests. This ends the others. */
export function addGracefulShutdown(fastify: FastifyInstance): void {
  const { server } = fastify;
  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });

  fastify.addHook('preClose', (done) => {
    // Browsers open connections ahead of any request.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    // A connection with a request in progress then closes soon after its reply.
    server.keepAliveTimeout = 1;
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
    done();
  });
}
