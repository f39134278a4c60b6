import { nameOf } from '../format/profile';
import { asFailure, reportFailure } from '../session/http';
import { request } from '../session/request';
import { decided, decisionConfirmed, decisionWithdrawn, memberGone } from '../state/decisions';
import { likeReceived, likeSent, matchMade, memberHidden } from '../state/events';
import { on } from '../state/listeners';
import { noticeDismissed, noticeShown } from '../state/notices';
import { BY_CURSOR, api, pageRequest, stampPage } from './api';
import { announceMatch } from './matches';

/** @import { PublicProfile } from '../rules/schemas/replies' */
/** @import { Verdict } from '../state/decisions' */
/** @import { Thunk } from '../store' */

const likesApi = api.injectEndpoints({
  endpoints: (build) => ({
    likes: build.infiniteQuery({
      infiniteQueryOptions: BY_CURSOR,
      /** @param {{queryArg: 'received' | 'sent', pageParam: string}} page */
      query: ({ queryArg, pageParam }) => pageRequest(`/likes/${queryArg}`, pageParam),
      transformResponse: stampPage,
      providesTags: ['Likes'],
    }),
  }),
});

export const { useLikesInfiniteQuery } = likesApi;

const rereadLikes = () => api.util.invalidateTags(['Likes', 'Profile']);
on(likeReceived, rereadLikes);
on(matchMade, rereadLikes);
on(memberHidden, rereadLikes);
on(memberHidden, ({ userId }) => memberGone(userId));
on(matchMade, ({ profile }) =>
  decided({ userId: profile.id, verdict: 'liked', confirmedAt: Date.now() }),
);

/**
 * Decisions go out in the order made, or an Undo could overtake the pass that it undoes.
 * @param {import('axios').AxiosRequestConfig} config
 * @returns {Thunk<Promise<any>>}
 */
const sendDecision = (config) => async (dispatch, _getState, accountScope) => {
  const reply = await accountScope.current.inTurn(() => dispatch(request(config)));
  dispatch(api.util.invalidateTags(['Likes', 'Profile']));
  return reply;
};

/**
 * Takes the member out of the lists at once, and puts them back if the server does not agree.
 * @param {PublicProfile} profile
 * @param {Verdict} verdict
 * @param {{url: string, notice: ReturnType<typeof noticeShown>, failure: string}} how
 * @returns {Thunk<Promise<any>>} The server's reply, if it agreed.
 */
const decide =
  (profile, verdict, { url, notice, failure }) =>
  async (dispatch) => {
    const userId = profile.id;
    dispatch(decided({ userId, verdict }));
    dispatch(notice);
    try {
      const reply = await dispatch(sendDecision({ method: 'POST', url, data: { userId } }));
      dispatch(decisionConfirmed({ userId, verdict, at: Date.now() }));
      return reply;
    } catch (error) {
      dispatch(noticeDismissed(notice.payload.id));
      if (asFailure(error).status === 404) {
        dispatch(memberGone(userId));
        dispatch(noticeShown('This profile is no longer available.'));
      } else {
        dispatch(decisionWithdrawn(userId));
        dispatch(reportFailure(failure, error));
      }
      return undefined;
    }
  };

/**
 * @param {PublicProfile} profile
 * @returns {Thunk<Promise<void>>}
 */
export const like = (profile) => async (dispatch) => {
  const notice = noticeShown(`You liked ${nameOf(profile)}.`);
  const reply = await dispatch(
    decide(profile, 'liked', { url: '/likes', notice, failure: 'Your like was not sent.' }),
  );
  if (reply) dispatch(likeSent());
  if (reply?.match) dispatch(announceMatch(reply.match));
};

/** @param {PublicProfile} profile */
export const pass = (profile) =>
  decide(profile, 'passed', {
    url: '/passes',
    notice: noticeShown(`${nameOf(profile)} is hidden.`, { kind: 'passed', userId: profile.id }),
    failure: `${nameOf(profile)} was not hidden.`,
  });

/**
 * @param {string} userId
 * @returns {Thunk<Promise<void>>}
 */
export const undoPass = (userId) => async (dispatch) => {
  dispatch(decisionWithdrawn(userId));
  try {
    await dispatch(sendDecision({ method: 'DELETE', url: `/passes/${userId}` }));
  } catch (error) {
    const { status, message } = asFailure(error);
    if (status === 'cancelled') return;
    dispatch(decided({ userId, verdict: 'passed', confirmedAt: Date.now() }));
    dispatch(noticeShown(`That was not undone. ${message}`, { kind: 'passed', userId }));
  }
};
