const SWEEP_MS = 50;
const GRACE_MS = 20_000;

/**
 * Lets requests in flight finish when the server closes. Node would then wait for each kept-alive
 * connection to time out, so they are closed as they fall idle.
 * @type {import('./types.js').Routes}
 */
export function drainOnClose(app) {
  app.addHook('preClose', async () => {
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS).unref();
    const giveUp = setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    app.server.once('close', () => {
      clearInterval(sweep);
      clearTimeout(giveUp);
    });
  });
}
