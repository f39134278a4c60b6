/** A connection that moves nothing for this long is closed, so that it gives up its turn. */
export const STALLED_MS = 30_000;
