import { readFileSync } from 'node:fs';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';
import { openApp, press, reopenApp, see } from './support/app';
import { NATIVE_NAME, firebase } from './support/firebase';
import { setAppState, setConnected } from './support/phone';
import { backstageServer } from './support/server';

jest.mock('@react-native-firebase/messaging', () => require('./support/firebase').library);

const server = backstageServer();

/** The system's permission: not yet asked for, and to be answered this way. */
function permissionWillBe(answer) {
  let status = 'denied';
  checkNotifications.mockImplementation(async () => ({ status }));
  requestNotifications.mockReset().mockImplementation(async () => ({ status: (status = answer) }));
}

beforeEach(async () => {
  await server.query('delete from users');
  firebase.link(server.newPushToken);
  permissionWillBe('granted');
});

const addresses = async () =>
  (await server.query('select address from channels')).map(({ address }) => address);
const untilRegistered = () =>
  waitFor(async () => {
    expect(firebase.token).toEqual(expect.any(String));
    expect(await addresses()).toEqual([firebase.token]);
  });

async function openNotifications() {
  await press(/^Profile/, 'tab');
  await press('Settings');
  await press('Notifications');
}

test('push is asked for after the first like, follows the token, opens the chat, and ends at sign-out', async () => {
  const [ash, bay] = [await server.join(), await server.join({ displayName: 'Bay' })];
  await openApp(ash);
  await press('Like: Bay');
  await see('Know when they answer?');
  expect([requestNotifications.mock.calls, firebase.token]).toEqual([[], null]);
  await press('Notify me');
  await untilRegistered();
  await firebase.renewToken();
  await untilRegistered();

  // With the app closed, and then opened by the notification.
  screen.unmount();
  const { match } = await bay.like(ash);
  await (await bay.connect()).say(match.id, 'Hello from Bay');
  firebase.initial = await server.waitForPush(firebase.token, 'You have a new message.');
  reopenApp();
  await screen.findByLabelText('Message');
  await screen.findByLabelText(/^Bay: Hello from Bay/);

  await (await server.join({ displayName: 'Cy' })).like(ash);
  firebase.tap(await server.waitForPush(firebase.token, 'You have a new like.'));
  await screen.findByRole('tab', { name: /^Likes, /, selected: true });

  // Google is out of reach at sign-out, so the token is ended when the app next comes back.
  firebase.isReachable = false;
  await press(/^Profile/, 'tab');
  await press('Sign out');
  await waitFor(async () => expect(await addresses()).toEqual([]));
  await waitFor(() => expect(firebase.isAutoInit).toBe(false));
  firebase.isReachable = true;
  setAppState('background');
  setAppState('active');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(firebase.token).toBe(null);
});

test('a refused permission or a failed token is explained, and the app runs on', async () => {
  permissionWillBe('blocked');
  const ash = await server.join();
  await openApp(ash);
  await openNotifications();
  await press('This device', 'switch');
  await see(/Allow notifications for Cake/);

  permissionWillBe('granted');
  firebase.isReachable = false;
  await press('This device', 'switch');
  await see(/could not reach its notification service/);
  screen.getByRole('switch', { name: 'This device', checked: false });
  expect(await addresses()).toEqual([]);

  firebase.isReachable = true;
  await press('This device', 'switch');
  await untilRegistered();

  // The member turns them off in the phone's own settings, and comes back.
  setAppState('background');
  checkNotifications.mockResolvedValue({ status: 'blocked' });
  setAppState('active');
  await waitFor(async () => expect(await addresses()).toEqual([]));
});

test('a build without Firebase runs without push, and follows NetInfo', async () => {
  firebase.isLinked = false;
  const ash = await server.join();
  await openApp(ash);
  await openNotifications();
  await see(/cannot show notifications/);
  await screen.findByRole('switch', { name: 'Likes', disabled: false });

  setConnected(false);
  await screen.findByRole('switch', { name: 'Likes', disabled: true });
  setConnected(true);
  await press('Likes', 'switch');
  await screen.findByRole('switch', { name: 'Likes', checked: false });
  expect((await ash.get('/me/notifications')).likes).toBe(false);
});

test("Firebase's native module has the name that the app looks for, and starts silent", () => {
  const source = readFileSync('node_modules/@react-native-firebase/messaging/lib/index.ts', 'utf8');
  expect(source).toContain(`nativeModuleName = '${NATIVE_NAME}'`);
  expect(require('../../firebase.json')['react-native']).toMatchObject({
    messaging_auto_init_enabled: false,
    messaging_ios_auto_register_for_remote_messages: false,
  });
});
