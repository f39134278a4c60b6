const INVISIBLE = /[\p{Cf}\p{Default_Ignorable_Code_Point}]/gu;
const DIGIT = /\p{Nd}/u;

/**
 * Unicode keeps each script's digits together, from zero to nine.
 * @param {string} digit
 */
function valueOf(digit) {
  const point = Number(digit.codePointAt(0));
  let first = point;
  while (DIGIT.test(String.fromCodePoint(first - 1))) first--;
  return String((point - first) % 10);
}

/**
 * A number as any keypad types it, or as it was pasted, in the digits 0 to 9.
 * @param {string} typed
 */
export const plainDigits = (typed) =>
  typed
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(/\p{Nd}/gu, valueOf)
    .trim();

/**
 * A code, less the spaces and dashes that group it.
 * @param {string} typed
 */
export const plainCode = (typed) => plainDigits(typed).replace(/[\s\p{Pd}\u2212]/gu, '');
