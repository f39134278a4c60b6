// What one member's sockets may cost the server.

/** @import { Socket } from 'socket.io' */

const SOCKETS_PER_MEMBER = 20;
const UNREAD_CHARACTERS = 256 * 1024;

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

    function leave() {
      socket.conn.off('close', leave);
      if (places.delete(socket) && places.size === 0) taken.delete(userId);
    }
    // A connection can close before its socket is connected, and then there is no "disconnect".
    socket.conn.on('close', leave);
    socket.on('disconnect', leave);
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
