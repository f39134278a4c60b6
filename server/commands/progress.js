const EVERY_MS = 1000;

/**
 * @param {number} count
 * @param {string} noun
 */
export const countOf = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/**
 * Prints how far a step has come: at its start, every second, and at its end.
 * @param {string} step
 * @param {number} total
 * @returns {(count?: number) => void} Counts some more as done.
 */
export function startProgress(step, total) {
  let [done, printedAt] = [0, 0];
  function advance(count = 1) {
    done += count;
    if (done < total && Date.now() - printedAt < EVERY_MS) return;
    printedAt = Date.now();
    console.log(`${step}: ${done.toLocaleString('en')} of ${total.toLocaleString('en')}`);
  }
  advance(0);
  return advance;
}

/** Lets Ctrl-C stop a command at a point where it can clean up. */
export function interruption() {
  const controller = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM'])
    process.on(name, () => controller.abort(new Error('Interrupted.')));
  return controller.signal;
}
