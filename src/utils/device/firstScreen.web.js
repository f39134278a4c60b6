const LONGEST_WAIT_MS = 3_000;
// Long enough for it to be painted.
const PAINT_MS = 200;

let settle = () => {};

/** @type {Promise<void>} */
export const firstScreenShown = new Promise((resolve) => {
  settle = resolve;
  setTimeout(resolve, LONGEST_WAIT_MS);
});

export const noteFirstScreen = () => void setTimeout(settle, PAINT_MS);
