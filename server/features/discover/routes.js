import { filterChanges, filters } from '../../../src/utils/rules/schemas/filters.js';
import * as replies from '../../../src/utils/rules/schemas/replies.js';
import { pageQuery } from '../../http/schemas.js';
import { readProfilePage } from '../../people/publicProfile.js';
import { readFilters, saveFilters } from './savedFilters.js';
import { searchMembers } from './search.js';

/** @type {import('../../http/types.js').Routes} */
export function discoverRoutes(app, services) {
  app.get(
    '/filters',
    { schema: { summary: 'My filters', response: { 200: filters } } },
    ({ member }) => readFilters(services.db, member.userId),
  );

  app.put(
    '/filters',
    { schema: { summary: 'Replace my filters', body: filterChanges, response: { 200: filters } } },
    ({ member, body }) => saveFilters(services.db, member.userId, body),
  );

  app.get(
    '/discover',
    {
      schema: {
        summary: 'Members who fit my filters, most recently active first',
        querystring: pageQuery,
        response: { 200: replies.profilePage },
      },
    },
    ({ member: { userId }, query: { cursor } }) =>
      readProfilePage(services, { list: 'discover', viewerId: userId, cursor }, (after, limit) =>
        searchMembers(services, userId, { after, limit }),
      ),
  );
}
