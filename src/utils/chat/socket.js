import { SERVER_URL } from '../device/server';

/** @import { Socket } from 'socket.io-client' */

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5_000;
/** Long polling can connect and then break at once, if its next request reaches another server. */
const STEADY_AFTER_MS = 3_000;
const STALLED_AFTER_FAILURES = 3;

// A WebSocket needs no sticky sessions, so it is tried first. Some networks let only polling through.
const TRANSPORTS = [['websocket'], ['polling', 'websocket']];

/**
 * Holds one socket open, making a new one whenever it breaks. Socket.IO would not retry after a
 * refusal or a dismissal, so every retry is made here.
 * @param {object} owner
 * @param {() => string} owner.token
 * @param {(socket: Socket) => void} owner.onCreated
 * @param {(reason: string, token: string) => Promise<unknown>} owner.onFailure The retry waits for it.
 * @param {(isStalled: boolean) => void} owner.onStalled Called after each failure while that lasts.
 * @returns {() => void} Closes it for good.
 */
export function holdSocket({ token, onCreated, onFailure, onStalled }) {
  let isClosed = false;
  let failures = 0;
  let transport = 0;
  /** @type {Socket | undefined} */
  let socket;
  /** @type {ReturnType<typeof setTimeout> | undefined} */
  let timer;

  /** @returns {Promise<{reason: string, isTransportSound?: boolean}>} Why it ended. */
  async function connect(/** @type {string} */ offered) {
    const { io } = await import('socket.io-client');
    if (isClosed) return { reason: 'closed' };
    const created = (socket = io(SERVER_URL, {
      auth: { token: offered },
      transports: TRANSPORTS[transport],
      reconnection: false,
      forceNew: true,
      timeout: 8_000,
    }));
    onCreated(created);
    return new Promise((resolve) => {
      let isSteady = false;
      created.on('connect', () => {
        timer = setTimeout(() => {
          isSteady = true;
          failures = 0;
          onStalled(false);
        }, STEADY_AFTER_MS);
      });
      created.on('connect_error', ({ message }) =>
        resolve({ reason: message, isTransportSound: !created.active }),
      );
      created.on('disconnect', (reason) =>
        resolve({ reason, isTransportSound: isSteady || reason === 'io server disconnect' }),
      );
    });
  }

  async function run() {
    const offered = token();
    const { reason, isTransportSound } = await connect(offered).catch(() => ({
      reason: 'not loaded',
      isTransportSound: true,
    }));
    clearTimeout(timer);
    socket?.disconnect();
    if (!isClosed) await onFailure(reason, offered).catch(() => {});
    if (isClosed) return;

    if (!isTransportSound) transport = (transport + 1) % TRANSPORTS.length;
    if (++failures >= STALLED_AFTER_FAILURES) onStalled(true);
    // Spread out, so that a restarted server does not meet everyone at once.
    const pause = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
    timer = setTimeout(run, pause * (0.5 + Math.random()));
  }

  run();
  return () => {
    isClosed = true;
    clearTimeout(timer);
    socket?.disconnect();
  };
}
