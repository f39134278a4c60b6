// Text that members typed, made safe to draw. What is stored may be older than today's rules.

const DIRECTION_CONTROLS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const LINE_BREAKS = /[\n\r\u0085\u2028\u2029]/g;
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}]/u;
// No script stacks more than four marks on one letter.
const PILE = /(\p{Mn}{4})\p{Mn}+/gu;

/** @param {string} text */
export const withoutPiles = (text) => text.replace(PILE, '$1');

/**
 * A name or a few words, for use inside a line of ours, which they cannot reorder or realign.
 * @param {string} text
 */
export function inline(text) {
  const plain = withoutPiles(text.replace(DIRECTION_CONTROLS, '').replace(LINE_BREAKS, ' '));
  return RIGHT_TO_LEFT.test(plain) ? `\u200e\u2068${plain}\u2069` : plain;
}
