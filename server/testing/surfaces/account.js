import { aboutMe } from '../scenes.js';

export const SURFACES = {
  'DELETE /me': aboutMe(204, 'DELETE', '/me', { confirm: 'DELETE' }),
};

export const OPEN_ROUTES = [
  'POST /auth/email/start',
  'POST /auth/email/verify',
  'POST /auth/refresh',
  'POST /auth/signout',
];
