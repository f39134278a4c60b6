import { aboutMe, list } from '../scenes.js';

export const SURFACES = {
  'GET /discover': list('/discover'),
  'GET /filters': aboutMe(200, 'GET', '/filters'),
  'PUT /filters': aboutMe(200, 'PUT', '/filters', {}),
};
