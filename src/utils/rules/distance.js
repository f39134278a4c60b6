/** @typedef {{lat: number, lng: number}} Position */

export const EARTH_RADIUS_KM = 6371;
export const DISTANCE_BANDS = /** @type {const} */ (['<5', '<10', '<25', '<50', '50+']);
/** Nearest first orders by these rings, and never by distance within one. */
export const RINGS_KM = /** @type {const} */ ([5, 10, 25, 50, 100, 250, 500]);
const BAND_EDGES_KM = [5, 10, 25, 50, Infinity];

/** @param {number} degrees */
export const radians = (degrees) => (degrees * Math.PI) / 180;
/** @param {number} angle */
const degrees = (angle) => (angle * 180) / Math.PI;

/**
 * Haversine distance.
 * @param {Position} a
 * @param {Position} b
 */
export function distanceKm(a, b) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** @param {number} km */
export const distanceBand = (km) => DISTANCE_BANDS[BAND_EDGES_KM.findIndex((edge) => km < edge)];

/**
 * Rectangles that together hold every point within `km`: two if the circle crosses the date line.
 * @param {Position} centre
 * @param {number} km
 */
export function boundingBoxes({ lat, lng }, km) {
  // The extra metre keeps rounding from cutting off a point on the rim.
  const angle = (km + 0.001) / EARTH_RADIUS_KM;
  const south = lat - degrees(angle);
  const north = lat + degrees(angle);
  if (south <= -90 || north >= 90) return [{ south, north, west: -180, east: 180 }];

  const halfWidth = degrees(Math.asin(Math.sin(angle) / Math.cos(radians(lat))));
  return [-360, 0, 360]
    .map((turn) => ({ south, north, west: lng + turn - halfWidth, east: lng + turn + halfWidth }))
    .filter(({ west, east }) => west <= 180 && east >= -180);
}
