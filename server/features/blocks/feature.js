import { describeBlock, listBlocks } from './list.js';
import { blockRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  routes: { member: blockRoutes },
  exported: {
    blocks: async (services, userId) => (await listBlocks(services, userId)).map(describeBlock),
  },
  notExported: { mailboxKey: "The server's own key." },
};
