import { fork } from 'node:child_process';
import { once } from 'node:events';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import NetInfo from '@react-native-community/netinfo';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Modal } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

configure({ asyncUtilTimeout: 20_000 });

let backstage;
let world;
const reply = async () => (await once(backstage, 'message'))[0];
function cue(...message) {
  backstage.send(message);
  return reply();
}

beforeAll(async () => {
  backstage = fork('tests/phone/backstage.js');
  world = await reply();
  process.env.EXPO_PUBLIC_SERVER_URL = world.url;
});

// An app never expects to end, and its cache's timers would fire after Jest has torn down.
const timers = [];
const { setTimeout: startTimer } = global;
global.setTimeout = (...args) => timers[timers.push(startTimer(...args)) - 1];
afterAll(async () => {
  backstage.disconnect();
  await once(backstage, 'exit');
  global.setTimeout = () => {};
  timers.forEach((timer) => clearTimeout(timer));
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const see = (text) => screen.findByText(text);

async function join() {
  await type('Email', 'ash@example.com');
  await press('Send me a code');
  await see('Check your email');
  await type('Code', await cue('codeFor', 'ash@example.com'));
  await press('Continue');

  for (const [label, text] of Object.entries({
    'Display name': 'Ash',
    Day: '7',
    Month: '3',
    Year: '1998',
  }))
    await type(label, text);
  await press('Next');
  await press(/^Friendship/, 'radio');
  await press('Next');
  await press(/^Demisexual/, 'checkbox');
  await press('Next');
  await see('Step 4 of 5');
  await press('Next');

  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: world.photoUri, type: 'image/jpeg', fileSize: 500 }],
  });
  await press('Add photo from library');
  Geolocation.getCurrentPosition.mockImplementationOnce((_found, failed) => failed({ code: 3 }));
  await press('Use my location');
  await see(/could not find your location/);
  Geolocation.getCurrentPosition.mockImplementationOnce((found) =>
    found({ coords: { latitude: 52.52, longitude: 13.4 } }),
  );
  await press('Use my location');
  await press('Finish');
}

async function matchAndChat() {
  await press('Filters');
  await press('Graysexual', 'checkbox');
  await press('Apply');
  await waitFor(() =>
    expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(
      0,
    ),
  );
  await press(/^Bay, \d+\. Under 5 km/);
  await see(/Feels sexual attraction rarely/);
  await press('Like: Bay');

  await press('Likes', 'tab');
  await press('Sent', 'tab');
  await screen.findByRole('button', { name: /^Bay, \d+/ });
  const matchId = await cue('likeBack');
  await cue('say', matchId, 'Hello from Bay');
  await press('Chats, 1 unread', 'tab');
  await press(/^Bay\. Hello from Bay/);
  await type('Message', 'Hello from Ash');
  await press('Send');
  await screen.findByLabelText(/^You: Hello from Ash.*Sent$/);
  expect(await cue('lastHeard')).toBe('Hello from Ash');
  await press('Back');
}

test('a member joins, matches, chats, visits every page and signs out, against a real server', async () => {
  const clearImages = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);
  // Loaded now, because it reads the server's address as it loads.
  const { App } = require('../../src/App');
  render(<App />);
  // Updates come from a real server, whenever they like, so they cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;

  await join();
  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ maxWidth: 1600, maxHeight: 1600, quality: 0.8 }),
  );
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${world.url}/health` }),
  );
  await matchAndChat();

  await press('Profile', 'tab');
  await see(/^Ash, \d+/);
  for (const { props } of screen.UNSAFE_getAllByType(Image)) {
    expect(props).toMatchObject({
      cachePolicy: 'memory',
      source: { headers: { Authorization: expect.stringMatching(/^Bearer ey/) } },
    });
  }
  for (const [button, landmark] of [
    ['Preview', /once a close bond/],
    ['Edit', 'Bio'],
    ['Settings', 'What others see'],
  ]) {
    await press(button);
    await see(landmark);
    await press('Back');
  }

  clearImages.mockClear();
  await press('Sign out');
  await see('Asexual Dating');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  expect(clearImages).toHaveBeenCalled();
});
