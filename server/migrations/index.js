import * as initial from './0001-initial.js';

/** Run in name order. A released migration is never edited: add another. */
export const migrations = { '0001-initial': initial };
