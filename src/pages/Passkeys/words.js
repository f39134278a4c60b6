export const WHAT_IT_IS =
  'A passkey signs you in with your fingerprint, face or screen lock, so there is no email to wait for. Anyone who can unlock the device can use it. An email code always works too.';

export const NOT_ADDED = 'No passkey was added.';
