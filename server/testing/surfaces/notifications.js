import { randomUUID } from 'node:crypto';
import { aboutMe } from '../scenes.js';

export const OPEN_ROUTES = [
  'GET /unsubscribe/:token',
  'POST /unsubscribe/:token',
  'GET /icons/*',
  'GET /manifest.webmanifest',
  'GET /service-worker.js',
];

export const SURFACES = {
  'POST /devices': aboutMe(204, 'POST', '/devices', { token: randomUUID() }),
  'DELETE /devices': aboutMe(204, 'DELETE', '/devices'),
  'GET /me/notifications': aboutMe(200, 'GET', '/me/notifications'),
  'PATCH /me/notifications': aboutMe(200, 'PATCH', '/me/notifications', { likes: false }),
};
