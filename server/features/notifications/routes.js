import { device, notificationSettings } from '../../../src/utils/rules/schemas/notifications.js';
import { noContent } from '../../http/schemas.js';
import { inTransaction } from '../../services/database/transaction.js';
import { registerDevice, removeDevice } from './devices.js';
import { canEmail, cancelEmails } from './email.js';
import { changeSettings, readSettings } from './settings.js';

/** @type {Record<string, 'like' | 'match' | undefined>} The lists that show each kind of news. */
const SHOWN_BY = { '/likes/received': 'like', '/matches': 'match' };

/** @type {import('../../http/types.js').Routes} */
export function notificationRoutes(app, services) {
  if (canEmail(services.config)) {
    app.addHook('preHandler', async ({ routeOptions, member }) => {
      const kind = SHOWN_BY[routeOptions.url ?? ''];
      if (kind) await cancelEmails(services, member.userId, kind);
    });
  }

  app.post(
    '/devices',
    {
      schema: {
        summary: "Send this sign-in's notifications to an FCM token or a Web Push subscription",
        body: device,
        response: noContent,
      },
    },
    async ({ member, body }, reply) => {
      await inTransaction(services, (tx) => registerDevice(tx, member, body));
      return reply.code(204).send();
    },
  );

  app.delete(
    '/devices',
    { schema: { summary: "Stop this sign-in's notifications", response: noContent } },
    async ({ member }, reply) => {
      await removeDevice(services, member.sessionId);
      return reply.code(204).send();
    },
  );

  const response = { 200: notificationSettings };
  app.get(
    '/me/notifications',
    { schema: { summary: 'What I am notified of', response } },
    ({ member }) => readSettings(services, member.userId),
  );

  app.patch(
    '/me/notifications',
    {
      schema: {
        summary: 'Change what I am notified of',
        body: notificationSettings.partial(),
        response,
      },
    },
    ({ member, body }) => inTransaction(services, (tx) => changeSettings(tx, member.userId, body)),
  );
}
