// What a member's sockets, or a stranger's, may cost the server.
import { WebSocketServer } from 'ws';

/** @import { Socket } from 'socket.io' */

const SOCKETS_PER_MEMBER = 20;
const UNREAD_CHARACTERS = 256 * 1024;
const MOST_STRIKES = 1000;
const LOBBY_PLACES = 10_000;
/** How Socket.IO begins these packets. */
const [CONNECT, EVENT] = ['0', '2'];

/** Reads one packet of a connection in each turn of the event loop, so that a flood holds up nobody else. */
export class FairWebSocketServer extends WebSocketServer {
  /** @param {import('ws').ServerOptions} options */
  constructor(options) {
    super({ ...options, allowSynchronousEvents: false });
  }
}

/**
 * Where connections wait to be signed in. Anyone can open one by polling, at no cost of their own, so
 * they may only ask to connect, and the oldest gives way when there are too many.
 */
export function createLobby() {
  /** @type {Set<Socket['conn']>} */
  const waiting = new Set();
  /** @param {Socket['conn']} connection */
  const leave = (connection) => waiting.delete(connection);

  /** @param {Socket['conn']} connection */
  function enter(connection) {
    waiting.add(connection);
    connection.once('close', () => leave(connection));
    connection.on('data', (packet) => {
      if (waiting.has(connection) && packet?.[0] !== CONNECT) connection.close(true);
    });
    if (waiting.size > LOBBY_PLACES) waiting.values().next().value?.close(true);
  }
  return { enter, leave };
}

/** Makes a function that gives a socket one of its member's places, if any is left. */
export function createPlaces() {
  /** @type {Map<string, Set<Socket>>} */
  const taken = new Map();

  /**
   * @param {Socket} socket
   * @param {string} userId
   */
  return function takePlace(socket, userId) {
    const places = taken.get(userId) ?? new Set();
    if (places.size >= SOCKETS_PER_MEMBER || socket.conn.readyState !== 'open') return false;
    taken.set(userId, places.add(socket));

    socket.conn.once('close', () => {
      if (places.delete(socket) && places.size === 0) taken.delete(userId);
    });
    // Left open, the connection would cost as much as the socket did.
    socket.once('disconnect', () => socket.conn.close());
    return true;
  };
}

/**
 * Closes a connection that has stopped reading, before its backlog fills the server's memory.
 * A real client then reconnects and catches up.
 * @param {Socket['conn']} connection
 */
export function closeIfUnread(connection) {
  let waiting = 0;
  connection.on('drain', () => (waiting = 0));
  connection.on('packetCreate', ({ data }) => {
    waiting += data?.length ?? 0;
    if (waiting > UNREAD_CHARACTERS) connection.close(true);
  });
}

/** @type {WeakMap<Socket['conn'], number>} */
const strikes = new WeakMap();

/**
 * Closes a connection that goes on sending although nothing is accepted, signed in or not.
 * @param {Socket['conn']} connection
 */
export function closeIfFlooding(connection) {
  connection.on('data', (packet) => {
    // A client needs any other kind of packet once or twice.
    const count = (strikes.get(connection) ?? 0) + (packet?.[0] === EVENT ? 1 : MOST_STRIKES / 10);
    strikes.set(connection, count);
    if (count > MOST_STRIKES) connection.close(true);
  });
}

/**
 * For when an event was within its member's limits.
 * @param {Socket['conn']} connection
 */
export const forgive = (connection) => strikes.delete(connection);
