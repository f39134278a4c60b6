/**
 * The first message for each top-level field.
 * @param {readonly {path: readonly PropertyKey[], message: string}[]} issues
 * @returns {Record<string, string>}
 */
export const fieldErrors = (issues) =>
  Object.fromEntries(
    [...issues].reverse().map(({ path, message }) => [String(path[0] ?? 'body'), message]),
  );
