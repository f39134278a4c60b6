/**
 * Digits as any keypad types them: full-width, Arabic-Indic or Persian.
 * @param {string} typed
 */
export const plainDigits = (typed) =>
  typed
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .trim();
