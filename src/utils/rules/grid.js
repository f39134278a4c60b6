import { EARTH_RADIUS_KM, radians } from './distance.js';

/** @import { Position } from './distance.js' */

const ROWS = 12_000;
const ROW_DEGREES = 180 / ROWS;
const CELL_KM = EARTH_RADIUS_KM * radians(ROW_DEGREES);

/**
 * The centre of the position's grid cell. Cells are at least 1.6 km a side at every latitude, so
 * probing with a distance filter finds a neighbourhood and never an address.
 *
 * The grid must never change: two different grids, overlaid, would narrow a member down.
 * @param {Position} position
 * @returns {Position}
 */
export function snapToGrid({ lat, lng }) {
  const row = Math.min(ROWS - 1, Math.floor((lat + 90) / ROW_DEGREES));
  const centreLat = (row + 0.5) * ROW_DEGREES - 90;

  // A row is narrowest at its poleward edge.
  const edgeLat = Math.abs(centreLat) + ROW_DEGREES / 2;
  const rowKm = 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(radians(edgeLat));
  const columns = Math.max(1, Math.floor(rowKm / CELL_KM));
  const column = Math.floor(((lng + 180) / 360) * columns) % columns;

  return { lat: centreLat, lng: ((column + 0.5) * 360) / columns - 180 };
}
