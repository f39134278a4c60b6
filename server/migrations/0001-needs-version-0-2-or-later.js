// Version 0.1 refuses newer data by naming the first migration that it does not know. This is that
// migration, so that its name can tell the host what to do.
/** @type {string[]} */
export const STATEMENTS = [];
