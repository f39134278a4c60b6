// Push on phones, through Firebase. firebase.json keeps it silent until `openPush`.
import { Platform, TurboModuleRegistry } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

/** @import { Topic } from '../rules/notifications' */
/** @import { About } from '../rules/schemas/about' */
/** @import { Device } from '../rules/schemas/notifications' */

/** @typedef {'unavailable' | 'askable' | 'granted' | 'blocked'} PushPermission */

/** What to tell a member who cannot turn push on. */
export const PUSH_HELP = {
  unavailable: 'This app cannot show notifications on this phone.',
  blocked: "Allow notifications for Cake in this phone's settings.",
};

// A build without Firebase's files leaves its native code out, and importing it would then throw.
const isLinked = () => Boolean(TurboModuleRegistry.get('NativeRNFBTurboMessaging'));

async function loadFirebase() {
  const library = await import('@react-native-firebase/messaging');
  return { library, messaging: library.getMessaging() };
}

/** @param {{status: import('react-native-permissions').PermissionStatus}} answer */
const toPermission = ({ status }) =>
  status === 'granted' || status === 'blocked' ? status : 'askable';

/** @param {About} about */
export const isPushServed = (about) => about.fcm;

/** @returns {Promise<PushPermission>} */
export const readPushPermission = async () =>
  isLinked() ? toPermission(await checkNotifications()) : 'unavailable';

/**
 * Firebase's own request answers "authorized" on Android without asking.
 * @returns {Promise<PushPermission>}
 */
export const askPushPermission = async () =>
  toPermission(await requestNotifications(['alert', 'sound']));

/**
 * @param {About} _about
 * @returns {Promise<Device>}
 */
export async function openPush(_about) {
  const { library, messaging } = await loadFirebase();
  if (Platform.OS === 'ios') await library.registerDeviceForRemoteMessages(messaging);
  await library.setAutoInitEnabled(messaging, true);
  return { token: await library.getToken(messaging) };
}

/** Ends this device's address, so that nothing on its way to it can arrive. */
export async function closePush() {
  if (!isLinked()) return;
  const { library, messaging } = await loadFirebase();
  await library.setAutoInitEnabled(messaging, false);
  await library.deleteToken(messaging);
}

/**
 * @param {{onTap: (topic: Topic) => void, onRenewed: () => void}} listeners `onTap` also hears of
 *   the tap that opened the app.
 * @returns {() => void} Stops.
 */
export function watchPush({ onTap, onRenewed }) {
  if (!isLinked()) return () => {};
  /** @param {{data?: object} | null} message */
  const handleTap = (message) => message?.data && onTap(/** @type {Topic} */ (message.data));
  const watching = loadFirebase().then(({ library, messaging }) => {
    library.getInitialNotification(messaging).then(handleTap);
    return [
      library.onNotificationOpenedApp(messaging, handleTap),
      library.onTokenRefresh(messaging, onRenewed),
    ];
  });
  return () => void watching.then((stops) => stops.forEach((stop) => stop()));
}
