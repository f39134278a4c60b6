import NetInfo from '@react-native-community/netinfo';
import { SERVER_URL } from './server';

/** @param {(isConnected: boolean) => void} onChange */
export function watchConnectivity(onChange) {
  // By default NetInfo tests the connection against a Google host. We ask our own server instead.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/health`,
    reachabilityShouldRun: () => false,
  });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
