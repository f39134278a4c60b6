// Draws every icon, and the page's opening picture, from the mark. Run it after changing the mark.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import sharp from 'sharp';
import { MARK_PATHS, MARK_SIZE } from '../src/utils/theme/mark.js';
import { ROOT } from './lib/run.js';

const GROUND = '#4B2A55';
/** `share` is the mark's part of the width. Android may crop an adaptive icon to its middle. */
const ICONS = [
  { file: 'assets/icon.png', pixels: 1024, share: 0.7, ground: GROUND },
  { file: 'assets/adaptive-icon.png', pixels: 1024, share: 0.46 },
  { file: 'assets/notification-icon.png', pixels: 96, share: 0.92, isStencil: true },
  { file: 'public/icons/192.png', pixels: 192, share: 0.7, ground: GROUND },
  { file: 'public/icons/512.png', pixels: 512, share: 0.7, ground: GROUND },
  { file: 'public/icons/maskable-512.png', pixels: 512, share: 0.56, ground: GROUND },
];

const paths = MARK_PATHS.map(({ d, fill }) => `<path d="${d}" fill="${fill}"/>`).join('');

for (const { file, pixels, share, ground = 'none', isStencil } of ICONS) {
  const side = MARK_SIZE / share;
  const edge = (MARK_SIZE - side) / 2;
  const whole = `x="${edge}" y="${edge}" width="${side}" height="${side}"`;
  // A status bar shows only an icon's opacity, so there the mark's light parts become its shape.
  const picture = isStencil
    ? `<mask id="m">${paths}</mask><rect ${whole} fill="#fff" mask="url(#m)"/>`
    : `<rect ${whole} fill="${ground}"/>${paths}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${edge} ${edge} ${side} ${side}">${picture}</svg>`;
  mkdirSync(dirname(join(ROOT, file)), { recursive: true });
  await sharp(Buffer.from(svg)).png({ palette: true }).toFile(join(ROOT, file));
}

const page = join(ROOT, 'public/index.html');
const opening = `<svg id="opening" role="img" aria-label="Loading" viewBox="0 0 ${MARK_SIZE} ${MARK_SIZE}">${paths}</svg>`;
writeFileSync(page, readFileSync(page, 'utf8').replace(/<svg\s+id="opening".*<\/svg>/s, opening));
