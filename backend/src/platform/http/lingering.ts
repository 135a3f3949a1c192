import type { Socket } from 'node:net';

import type { FastifyInstance } from 'fastify';

const GRACE_MS = 3000;

/**
 * Node's `close` waits for connections that never sent a request, as browsers open them, and for
 * WebSockets whose device has gone silent. Requests under way get a moment; then all are dropped.
 */
export function dropLingeringOnClose(app: FastifyInstance) {
  const open = new Set<Socket>();
  app.server.on('connection', socket => {
    open.add(socket);
    socket.once('close', () => open.delete(socket));
  });
  app.addHook('preClose', done => {
    setTimeout(() => open.forEach(socket => socket.destroy()), GRACE_MS).unref();
    done();
  });
}
