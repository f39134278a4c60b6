const MOST_UNANSWERED = 100;

/**
 * Closes a connection that sends request after request without waiting for the replies. Node would
 * start on them all at once.
 * @type {import('./types.js').Routes}
 */
export function limitPipelining(app) {
  /** @type {WeakMap<object, {count: number}>} */
  const connections = new WeakMap();

  app.addHook('onRequest', async ({ socket }, reply) => {
    const unanswered = connections.get(socket) ?? { count: 0 };
    connections.set(socket, unanswered);
    if (++unanswered.count > MOST_UNANSWERED) {
      reply.hijack();
      socket.destroy();
    } else {
      reply.raw.once('close', () => unanswered.count--);
    }
  });
}
