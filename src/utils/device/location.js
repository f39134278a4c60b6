import { snapToGrid } from '../rules/grid';
import { openGeolocation } from './geolocation';

const PERMISSION_DENIED = 1;
const OPTIONS = { enableHighAccuracy: false, timeout: 15_000, maximumAge: 10 * 60_000 };

/**
 * The exact position never leaves the device.
 * @param {{mayPrompt?: boolean}} [options] Whether to ask for permission if need be.
 * @returns {Promise<{position: import('../rules/distance').Position} | {problem: 'denied' | 'failed'}>}
 */
export async function locateDevice({ mayPrompt = true } = {}) {
  const geolocation = await openGeolocation({ mayPrompt });
  if (!geolocation) return { problem: 'denied' };
  return new Promise((resolve) => {
    geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({ position: snapToGrid({ lat: coords.latitude, lng: coords.longitude }) }),
      ({ code }) => resolve({ problem: code === PERMISSION_DENIED ? 'denied' : 'failed' }),
      OPTIONS,
    );
  });
}
