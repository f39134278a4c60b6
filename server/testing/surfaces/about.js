export const OPEN_ROUTES = ['GET /about'];
