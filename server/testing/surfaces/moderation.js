export const OPEN_ROUTES = ['GET /moderate', 'GET /moderate/*'];
