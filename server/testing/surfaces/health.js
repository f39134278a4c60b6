export const OPEN_ROUTES = ['GET /health'];
