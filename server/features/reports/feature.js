import { describeEndedChat, eraseExpiredChats, listEndedChats } from '../../people/endedChats.js';
import { emailModerators } from './emailModerators.js';
import { eraseExpiredReports } from './evidence.js';
import { reportRoutes } from './routes.js';

/** @type {import('../features.js').Feature} */
export const feature = {
  routes: { member: reportRoutes },
  async sweep(services) {
    await eraseExpiredChats(services);
    await eraseExpiredReports(services);
    await emailModerators(services);
  },
  exported: {
    endedChats: async (services, userId) =>
      (await listEndedChats(services, userId)).map(describeEndedChat),
  },
  notExported: {
    reports: 'They would tell who reported a member, or whether a reported id has an account.',
    evidencePhotos: 'Part of the reports.',
    moderatorEmails: 'When moderators were last emailed; nothing about a member.',
  },
};
