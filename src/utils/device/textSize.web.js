/**
 * Browsers apply the member's text size to rem, and not to pixels.
 * @param {number} size
 * @param {number} [maxScale]
 */
export const textSize = (size, maxScale) =>
  maxScale ? `min(${size / 16}rem, ${size * maxScale}px)` : `${size / 16}rem`;
