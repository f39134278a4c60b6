export const INTENTS = /** @type {const} */ (['romance', 'friendship', 'both']);

/** @typedef {(typeof INTENTS)[number]} Intent */

/**
 * The intents that Discover shows: those that fit mine and pass my filter.
 * Someone open to both passes every filter, but a filter of "both" admits only them.
 * @param {Intent} mine
 * @param {readonly Intent[]} filter Empty means any.
 */
export const admittedIntents = (mine, filter) =>
  INTENTS.filter(
    (theirs) =>
      theirs === 'both' ||
      ((mine === 'both' || mine === theirs) && (filter.length === 0 || filter.includes(theirs))),
  );
