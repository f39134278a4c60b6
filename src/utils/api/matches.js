import { nameOf } from '../format/profile';
import { asFailure } from '../session/http';
import { request } from '../session/request';
import { selectUserId } from '../state/account';
import { decided, memberGone } from '../state/decisions';
import { noticeShown } from '../state/notices';
import { BY_CURSOR, api, pageRequest } from './api';

/** @import { Match, MatchPage, Message, PublicProfile } from '../rules/schemas/replies' */
/** @import { Thunk } from '../store' */

const matchesApi = api.injectEndpoints({
  endpoints: (build) => ({
    matches: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      /** @param {{queryArg: void, pageParam: string}} page */
      query: ({ pageParam }) => pageRequest('/matches', pageParam),
      /** @param {MatchPage} page */
      transformResponse: (page) => page,
      providesTags: ['Matches'],
    }),
    match: build.query({
      /** @param {string} matchId */
      query: (matchId) => ({ url: `/matches/${encodeURIComponent(matchId)}` }),
      /** @param {Match} match */
      transformResponse: (match) => match,
      providesTags: ['Match'],
    }),
  }),
});

export const { useMatchesInfiniteQuery, useMatchQuery } = matchesApi;

const selectMatches = matchesApi.endpoints.matches.select();

/** @param {Match} value */
export const cacheMatch = (value) =>
  matchesApi.util.upsertQueryEntries([{ endpointName: 'match', arg: value.id, value }]);

/**
 * Changes the Chats list in place, which spares a request for every message.
 * @param {string} matchId
 * @param {(match: Match, pages: MatchPage[]) => boolean} patch Returns false if it cannot be sure of the result.
 * @returns {Thunk<void>}
 */
const patchChats = (matchId, patch) => (dispatch, getState) => {
  let isExact = false;
  dispatch(
    matchesApi.util.updateQueryData('matches', undefined, ({ pages }) => {
      const match = pages.flatMap(({ items }) => items).find(({ id }) => id === matchId);
      isExact = match !== undefined && patch(match, pages);
    }),
  );
  // A reply already on its way may predate this change.
  if (!isExact || selectMatches(getState()).isLoading)
    dispatch(api.util.invalidateTags(['Matches']));
};

/**
 * @param {MatchPage[]} pages
 * @param {string} matchId
 */
function removeFrom(pages, matchId) {
  for (const page of pages) page.items = page.items.filter(({ id }) => id !== matchId);
}

/**
 * @param {Message} message
 * @returns {Thunk<void>}
 */
export const noteLatestMessage = (message) => (dispatch, getState) => {
  const unread = Number(message.senderId !== selectUserId(getState()));
  dispatch(
    patchChats(message.matchId, (match, pages) => {
      const knownSeq = match.lastMessage?.seq ?? 0;
      if (message.seq <= knownSeq) return true;
      removeFrom(pages, match.id);
      pages[0].items.unshift({
        ...match,
        lastMessage: message,
        unreadCount: match.unreadCount + unread,
      });
      pages[0].unreadTotal += unread;
      return message.seq === knownSeq + 1;
    }),
  );
};

/**
 * @param {{matchId: string, upTo: number}} mark
 * @param {number} unreadTotal
 */
export const noteRead = ({ matchId, upTo }, unreadTotal) =>
  patchChats(matchId, (match, pages) => {
    pages[0].unreadTotal = unreadTotal;
    if (upTo >= (match.lastMessage?.seq ?? 0)) match.unreadCount = 0;
    return match.unreadCount === 0;
  });

/**
 * @param {string} matchId
 * @returns {Thunk<void>}
 */
export const noteMatchEnded = (matchId) => (dispatch) => {
  dispatch(
    patchChats(matchId, (match, pages) => {
      removeFrom(pages, matchId);
      pages[0].unreadTotal -= match.unreadCount;
      return true;
    }),
  );
  dispatch(api.util.invalidateTags(['Profile', 'Match']));
};

/**
 * @param {Match} match
 * @returns {Thunk<void>}
 */
export const announceMatch = (match) => (dispatch) => {
  dispatch(cacheMatch(match));
  dispatch(decided({ userId: match.profile.id, verdict: 'liked', confirmedAt: Date.now() }));
  dispatch(
    noticeShown(`You matched with ${nameOf(match.profile)}.`, { kind: 'match', matchId: match.id }),
  );
  dispatch(api.util.invalidateTags(['Matches', 'Likes', 'Profile']));
};

/**
 * @param {Pick<Match, 'id' | 'profile'>} match
 * @returns {Thunk<Promise<void>>}
 */
export const unmatch = (match) => async (dispatch) => {
  await dispatch(request({ method: 'DELETE', url: `/matches/${match.id}` })).catch((error) => {
    // They got there first.
    if (asFailure(error).status !== 404) throw error;
  });
  dispatch(noteMatchEnded(match.id));
  dispatch(noticeShown(`You unmatched ${nameOf(match.profile)}.`));
};

/**
 * @param {PublicProfile} profile
 * @returns {Thunk<Promise<void>>}
 */
export const block = (profile) => async (dispatch) => {
  await dispatch(request({ method: 'POST', url: '/blocks', data: { userId: profile.id } }));
  dispatch(memberGone(profile.id));
  dispatch(api.util.invalidateTags(['Matches', 'Match', 'Likes', 'Profile']));
  dispatch(noticeShown(`You blocked ${nameOf(profile)}.`));
};
