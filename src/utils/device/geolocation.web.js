/** @param {{mayPrompt: boolean}} options */
export async function openGeolocation({ mayPrompt }) {
  const isAllowed =
    mayPrompt || (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
  return isAllowed ? navigator.geolocation : null;
}
