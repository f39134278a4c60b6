import { Passkey } from 'react-native-passkey';

/** @typedef {'cancelled' | 'exists' | 'none' | 'address' | 'setup'} Refusal Why a prompt gave no passkey. */

/** @type {Record<string, Refusal>} */
const REFUSALS = {
  UserCancelled: 'cancelled',
  Interrupted: 'cancelled',
  TimedOut: 'cancelled',
  CredentialAlreadyExists: 'exists',
  NoCredentials: 'none',
  BadConfiguration: 'setup',
};

export const hasPasskeys = () => Passkey.isSupported();

/** Whether the way that the app was opened lets passkeys work. */
export const isAddressFit = () => true;

/**
 * @param {any} options The server's, as they came.
 * @returns {Promise<object>}
 */
export const createPasskey = (options) => Passkey.create(options);

/** @type {typeof createPasskey} */
export const answerWithPasskey = (options) => Passkey.get(options);

/**
 * @param {any} rejection The library's are plain objects.
 * @returns {Refusal | undefined}
 */
export const refusalOf = (rejection) => REFUSALS[rejection.error];
