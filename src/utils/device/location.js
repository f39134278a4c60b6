import { snapToGrid } from '../rules/grid';
import { geolocation } from './geolocation';

const PERMISSION_DENIED = 1;
const OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 10 * 60_000 };

/**
 * Asks for permission if need be. The exact position never leaves the device.
 * @returns {Promise<{position: import('../rules/distance').Position} | {problem: 'denied' | 'failed'}>}
 */
export const locateDevice = () =>
  new Promise((resolve) => {
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ position: snapToGrid({ lat: coords.latitude, lng: coords.longitude }) }),
      ({ code }) => resolve({ problem: code === PERMISSION_DENIED ? 'denied' : 'failed' }),
      OPTIONS,
    );
  });
