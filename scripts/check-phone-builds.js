// What can be checked of the phone builds without Apple's or Google's SDK.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, announce, filesUnder, runTool } from './lib/run.js';

const SERVER_URL = 'https://phone-build.example';
const HERMES_MAGIC = 'c61fbc03c103191f';
const LIBRARIES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  'expo',
  'react-native-gesture-handler',
  'react-native-image-picker',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-svg',
];
const EXPO_MODULES = ['expo-crypto', 'expo-image'];

/** @param {...string} args */
const autolinking = (...args) =>
  JSON.parse(runTool('expo/bin/autolinking', [...args, '--json'], { stdio: 'pipe' }));

for (const platform of ['ios', 'android']) {
  announce(`Compiling the ${platform} Hermes bundle`);
  const output = join(ROOT, 'dist', platform);
  // Metro's cache would keep an earlier server address.
  runTool('expo/bin/cli', ['export', '--clear', '--platform', platform, '--output-dir', output], {
    stdio: 'pipe',
    env: { EXPO_PUBLIC_SERVER_URL: SERVER_URL },
  });
  const bundle = readFileSync(
    filesUnder(output).find((file) => file.endsWith('.hbc')) ?? assert.fail('No bundle was made.'),
  );
  assert.equal(bundle.toString('hex', 0, 8), HERMES_MAGIC);
  assert.ok(bundle.includes(SERVER_URL), 'The server address is not in the bundle.');

  const { dependencies } = autolinking('react-native-config', '--platform', platform);
  assert.deepEqual(Object.keys(dependencies).sort(), LIBRARIES);
  /** @type {{modules: {packageName: string}[]}} */
  const { modules } = autolinking('resolve', '--platform', platform === 'ios' ? 'apple' : platform);
  for (const name of EXPO_MODULES)
    assert.ok(
      modules.some(({ packageName }) => packageName === name),
      `${name} is not linked.`,
    );
  console.log(`${(bundle.length / 1e6).toFixed(1)} MB of bytecode; native libraries are linked.`);
}

announce('Checking that the native projects declare what app.json asks for');
/** @param {string} file */
const read = (file) => readFileSync(join(ROOT, file), 'utf8');
const { android, ios, version } = JSON.parse(read('app.json')).expo;
const manifest = read('android/app/src/main/AndroidManifest.xml');
const plist = read('ios/AsexualDating/Info.plist');

assert.equal(version, JSON.parse(read('package.json')).version);
assert.match(manifest, /android:allowBackup="false"/);
const granted = [...manifest.matchAll(/<uses-permission android:name="([^"]+)"\/>/g)].map(
  ([, name]) => name,
);
assert.deepEqual(granted.sort(), [...android.permissions, 'android.permission.INTERNET'].sort());
for (const key of Object.keys(ios.infoPlist))
  assert.ok(plist.includes(`<key>${key}</key>`), `${key} is not declared.`);
assert.ok(plist.includes(`<string>${version}</string>`), 'The iOS project has another version.');
console.log('They do.');
