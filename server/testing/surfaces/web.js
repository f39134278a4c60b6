export const OPEN_ROUTES = [
  'GET /',
  'GET /app',
  'GET /app/*',
  'GET /_expo/*',
  'GET /assets/*',
  'GET /favicon.ico',
];
