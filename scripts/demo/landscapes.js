import sharp from 'sharp';

const SIZE = 1200;
const RIDGES = 5;

/**
 * A picture of hills under a sky, as a JPEG.
 * @param {() => number} random
 */
export function drawLandscape(random) {
  const hue = Math.round(random() * 360);
  /** @type {(turn: number, saturation: number, lightness: number) => string} */
  const colour = (turn, saturation, lightness) =>
    `hsl(${(hue + turn) % 360}, ${saturation}%, ${lightness}%)`;

  const ridges = Array.from({ length: RIDGES }, (_, depth) => {
    const height = () => SIZE * (0.48 + depth * 0.1 + (random() - 0.5) * 0.24);
    const curve = `M0 ${height()} C200 ${height()} 400 ${height()} 600 ${height()} S1000 ${height()} ${SIZE} ${height()}`;
    return `<path d="${curve} V${SIZE} H0 Z" fill="${colour(10 + depth * 6, 30, 66 - depth * 11)}"/>`;
  });

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
    <linearGradient id="sky" x2="0" y2="0.6">
      <stop stop-color="${colour(0, 48, 74)}"/><stop offset="1" stop-color="${colour(55, 80, 90)}"/>
    </linearGradient>
    <rect width="${SIZE}" height="${SIZE}" fill="url(#sky)"/>
    <circle cx="${200 + random() * 800}" cy="${220 + random() * 200}" r="${70 + random() * 60}" fill="#FFFBF0"/>
    ${ridges.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
