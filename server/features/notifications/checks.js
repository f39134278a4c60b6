// For the `check` command. Nothing here reaches a member's device.
import { codeOf } from '../../errors.js';
import { canEmail } from './email.js';
import { postMessage, readServiceAccount, requestAccess } from './fcm.js';
import { withDeadline } from './pushService.js';
import { allowedHosts, isAllowedEndpoint, readKeyPair } from './webPush.js';

/** @import { Services } from '../../services/services.js' */

/** @type {Record<number, string>} */
const FCM_ADVICE = {
  401: 'It did not accept the access token.',
  403: 'Enable the Firebase Cloud Messaging API for the project, and let this service account use it.',
  404: "Check FCM_URL and the file's project_id.",
};

/**
 * @param {string} name
 * @param {(signal: AbortSignal) => Promise<Response>} request
 * @returns {Promise<{status: number, body: any}>}
 */
const ask = (name, request) =>
  withDeadline(undefined, async (signal) => {
    const response = await request(signal);
    return { status: response.status, body: await response.json().catch(() => undefined) };
  }).catch((error) => {
    throw new Error(
      `${name} cannot be reached (${codeOf(error.cause ?? error) ?? error.message}).`,
    );
  });

/** @param {Services} services */
async function checkFcm({ config }) {
  if (!config.fcmCredentials) return 'Off: FCM_CREDENTIALS is not set.';
  const account = readServiceAccount(config.fcmCredentials);

  const grant = await ask(`The token_uri ${account.token_uri}`, (signal) =>
    requestAccess(account, signal),
  );
  const accessToken = grant.body?.access_token;
  if (!accessToken) {
    const advice = grant.status < 500 ? ' The key may be revoked, or this clock wrong.' : '';
    throw new Error(
      `The token_uri answered ${grant.status} (${grant.body?.error_description ?? 'no access token'}).${advice}`,
    );
  }

  const body = { validate_only: true, message: { topic: 'check' } };
  const { status } = await ask(`FCM at ${config.fcmUrl}`, (signal) =>
    postMessage(config, account, { accessToken, body, signal }),
  );
  if (status !== 200)
    throw new Error(`FCM answered ${status}. ${FCM_ADVICE[status] ?? 'Try again later.'}`);
  return `Project ${account.project_id} accepts messages.`;
}

/** @param {Services} services */
async function checkWebPush(services) {
  const { config } = services;
  const hosts = allowedHosts(config);
  const wrong = hosts.find(
    (host) => !isAllowedEndpoint(config, `https://${host.replace('*', 'any')}/`),
  );
  if (wrong) throw new Error(`WEB_PUSH_HOSTS must list bare host names, and holds "${wrong}".`);
  await readKeyPair(services);
  return `Its key is in the database. Subscriptions may name ${hosts.join(', ')}.`;
}

export const checks = {
  FCM: checkFcm,
  'Web Push': checkWebPush,
  /** @param {Services} services */
  'Notification emails': async ({ config }) =>
    canEmail(config)
      ? `Links lead to ${config.publicUrl}.`
      : 'Off: they need SMTP_URL and PUBLIC_URL.',
};
