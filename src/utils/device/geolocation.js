import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';

/**
 * The device's geolocation, or null if the member has not allowed it.
 * @param {{mayPrompt: boolean}} options
 */
export async function openGeolocation({ mayPrompt }) {
  const isAndroid = Platform.OS === 'android';
  Geolocation.setRNConfiguration({
    // On Android the library would ask on every call: it checks for precise location, which we
    // never hold. Even a request that shows nothing pauses the app and resumes it.
    skipPermissionRequests: isAndroid || !mayPrompt,
    authorizationLevel: 'whenInUse',
    locationProvider: 'android',
  });
  if (!isAndroid) return Geolocation;

  const permission = PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION;
  const isAllowed =
    (await PermissionsAndroid.check(permission)) ||
    (mayPrompt && (await PermissionsAndroid.request(permission)) === 'granted');
  return isAllowed ? Geolocation : null;
}
