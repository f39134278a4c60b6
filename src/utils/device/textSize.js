/**
 * A font size or line height that follows the member's text size. Phones scale plain numbers.
 * @type {(size: number, maxScale?: number) => number}
 */
export const textSize = (size) => size;
