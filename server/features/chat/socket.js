import { ApiError } from '../../errors.js';
import { authenticate } from '../auth/accessTokens.js';
import { CLIENT_EVENTS } from './events.js';

/** @import { Socket } from 'socket.io' */
/** @import { Member } from '../auth/accessTokens.js' */

/** @type {import('../../http/types.js').Routes} */
export function chatSocket(app, services) {
  const { live, limits, clock } = services;
  /** @type {Set<Promise<unknown>>} */
  const inFlight = new Set();

  /** @param {unknown} error */
  function refusal(error) {
    if (error instanceof ApiError && error.status < 500) return error.body.error;
    app.log.error({ err: error instanceof ApiError ? error.cause : error }, 'socket');
    return 'unavailable';
  }

  /**
   * Handles a socket's events one at a time, so that its messages are numbered as they were sent.
   * @param {Socket} socket
   * @param {string} userId
   */
  function listen(socket, userId) {
    /** @type {Promise<unknown>} */
    let previous = Promise.resolve();

    socket.onAny(async (name, ...args) => {
      if (!Object.hasOwn(CLIENT_EVENTS, name)) return;
      const { schema, limit, handle } = CLIENT_EVENTS[name];
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      /** @param {string} error */
      const refuse = (error) =>
        acknowledge?.({ id: typeof args[0]?.id === 'string' ? args[0].id : undefined, error });

      try {
        await limits[limit].spend(userId);
        const { success, data } = schema.safeParse(args[0]);
        if (!success) return refuse('invalid');

        const turn = previous.then(() => handle(data, { services, socket, userId }));
        const settled = (previous = turn.catch(() => {}).then(() => void inFlight.delete(settled)));
        inFlight.add(settled);
        const ack = await turn;
        acknowledge?.(ack);
      } catch (error) {
        refuse(refusal(error));
      }
    });
  }

  live.io.use((socket, next) => {
    authenticate(services, socket.handshake.auth.token).then(
      (member) => {
        socket.data = member;
        next();
      },
      (error) => next(new Error(refusal(error))),
    );
  });

  live.io.on('connection', (socket) => {
    const member = /** @type {Member} */ (socket.data);
    const drop = () => socket.disconnect(true);
    live.enrol(socket, member);
    // A sign-out between the check above and joining its room would have missed this socket.
    authenticate(services, socket.handshake.auth.token).catch(drop);

    const expiry = setTimeout(drop, member.expiresAt - clock().getTime());
    socket.on('disconnect', () => clearTimeout(expiry));
    listen(socket, member.userId);
  });

  live.io.attach(app.server);
  app.addHook('preClose', async () => {
    await Promise.all(inFlight);
    live.io.engine.close();
  });
}
