import assert from 'node:assert/strict';
import { eventually } from '../../server/testing/eventually.js';

/**
 * Gives a page a subscription at the stand-in push service, so that Chromium calls no real one.
 * Open the page with `serviceWorkers: 'allow'`, and call this before it loads.
 * The result's `browsers` are the subscriptions made so far, and `current` the one in force.
 */
export async function standInForPush(page, push) {
  const device = { browsers: [], current: undefined };
  const context = page.context();
  await context.grantPermissions(['notifications']);
  await context.exposeFunction('standInPush', (action, serverKey) => {
    if (action === 'unsubscribe') device.current = undefined;
    if (action === 'subscribe' && !device.current) {
      device.current = push.newBrowser(serverKey);
      device.browsers.push(device.current);
    }
    return device.current?.subscription;
  });
  await context.addInitScript(() => {
    const wrap = (json) =>
      json ? { toJSON: () => json, unsubscribe: () => window.standInPush('unsubscribe') } : null;
    Object.assign(PushManager.prototype, {
      subscribe: ({ applicationServerKey }) =>
        window.standInPush('subscribe', applicationServerKey).then(wrap),
      getSubscription: () => window.standInPush('get').then(wrap),
    });
  });
  return device;
}

/** Hands a push to the page's service worker, as the browser would, and waits until it is shown. */
export async function deliverPush(page, payload) {
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const found = new Promise((resolve) =>
    devtools.on('ServiceWorker.workerRegistrationUpdated', ({ registrations }) => {
      const ours = registrations.find(({ scopeURL }) => scopeURL.startsWith(origin));
      if (ours) resolve(ours.registrationId);
    }),
  );
  await devtools.send('ServiceWorker.enable');
  const message = { origin, registrationId: await found, data: JSON.stringify(payload) };
  // Chromium forgets a notification that is listed just as it is being shown. A repeat replaces it.
  await eventually(async () => {
    await devtools.send('ServiceWorker.deliverPushMessage', message);
    await page.waitForTimeout(200);
    assert.ok((await shownNotifications(page)).includes(`${payload.title}: ${payload.body}`));
  });
}

/** The notifications on screen, as "title: body". */
export const shownNotifications = (page) =>
  page.evaluate(async () =>
    (await (await navigator.serviceWorker.ready).getNotifications()).map(
      ({ title, body }) => `${title}: ${body}`,
    ),
  );
