import { screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Passkey } from 'react-native-passkey';
import { createAuthenticator } from '../../server/testing/authenticator';
import { openApp, press, see } from './support/app';
import { backstageServer } from './support/server';

const ORIGIN = 'https://cake.example';
const server = backstageServer({ PUBLIC_URL: ORIGIN });

test('a member adds a passkey, shares their data, signs out and signs in with the passkey', async () => {
  const key = createAuthenticator(ORIGIN);
  Passkey.create.mockImplementation(async (options) => key.create(options));
  await openApp(await server.join());
  await press(/^Profile/, 'tab');
  await press('Settings');
  await press('Passkeys');
  await press('Add a passkey');
  await see(/^Added: Today/);

  await press('Back');
  await press(/^Account/);
  await press('Download my data');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const file = new File(shareAsync.mock.calls[0][0]);
  expect(Buffer.from(await file.bytes()).toString('latin1')).toMatch(/^PK[^]*data\.json/);

  await press('Back');
  await press('Back');
  await press('Sign out');
  await see('Send me a code');
  await waitFor(() => expect(file.exists).toBe(false));

  Passkey.get
    .mockRejectedValueOnce({ error: 'NoCredentials', message: 'No viable credential' })
    .mockRejectedValueOnce({ error: 'UserCancelled', message: 'The user cancelled the request.' })
    .mockImplementation(async (options) => key.get(options));
  await press('Sign in with a passkey');
  await see(/has no passkey for this app/);
  await press('Sign in with a passkey');
  await waitFor(() => expect(Passkey.get).toHaveBeenCalledTimes(2));
  await screen.findByRole('button', { name: 'Sign in with a passkey', disabled: false });
  expect(screen.queryByText(/email code/)).toBeNull();
  await press('Sign in with a passkey');
  await screen.findByRole('tab', { name: /^Discover/ });
});
