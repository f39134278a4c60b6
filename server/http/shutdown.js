const SWEEP_MS = 50;
// With the database's own closing, the process is gone within 20 seconds.
const GRACE_MS = 18_000;

/** @import { Socket } from 'node:net' */

/**
 * Lets requests in flight finish when the server closes, and ends every other connection. Node
 * would wait for those that are kept alive, and for a WebSocket that never answers its goodbye.
 * @type {import('./types.js').Routes}
 */
export function drainOnClose(app) {
  const { server } = app;
  /** @type {Map<Socket, {requests: number}>} */
  const connections = new Map();

  server.on('connection', (socket) => {
    connections.set(socket, { requests: 0 });
    socket.once('close', () => connections.delete(socket));
  });
  server.prependListener('request', ({ socket }, response) => {
    const connection = connections.get(socket) ?? { requests: 0 };
    connection.requests += 1;
    response.once('close', () => (connection.requests -= 1));
  });

  app.addHook('preClose', async () => {
    const deadline = Date.now() + GRACE_MS;
    const sweep = setInterval(() => {
      const isLate = Date.now() > deadline;
      // It listens until the chat has acknowledged what it was handling.
      if (server.listening && !isLate) return;
      for (const [socket, { requests }] of connections)
        if (requests === 0 || isLate) socket.destroy();
    }, SWEEP_MS).unref();
    server.once('close', () => clearInterval(sweep));
  });
}
