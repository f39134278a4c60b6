import { endMatch } from '../api/matches';
import { find } from '../session/request';
import { olderPagesDropped, pageArrived, selectConversation } from './conversations';
import { PAGE_SIZE, gapsIn } from './messages';

/** @import { MessagePage } from '../rules/schemas/replies' */
/** @import { Thunk } from '../store' */

/** The most that is fetched unasked. Anything before it is paged in like any older message. */
export const WIDEST_GAP = 10 * PAGE_SIZE;

/**
 * @param {string} matchId
 * @param {number} [before] The latest page by default.
 * @returns {Thunk<Promise<void>>}
 */
export const fetchPage = (matchId, before) => async (dispatch, getState) => {
  const held = () => selectConversation(getState(), matchId);
  const { endings } = held();
  const query = before ? `?before=${before}` : '';
  /** @type {MessagePage | null} */
  const page = await dispatch(find(`/matches/${encodeURIComponent(matchId)}/messages${query}`));
  // A reply from before the match ended must not bring it back.
  if (held().endings !== endings) return;
  if (page) dispatch(pageArrived({ matchId, messages: page.items }));
  else if (!held().hasEnded) dispatch(endMatch(matchId));
};

/**
 * Fetches a chat's latest page, and then whatever is missing between that and what was held.
 * @param {string} matchId
 * @param {number} [backTo] An earlier message that is wanted too.
 * @returns {Thunk<Promise<void>>}
 */
export const catchUp = (matchId, backTo) => async (dispatch, getState) => {
  const newestGap = () => gapsIn(selectConversation(getState(), matchId).messages, backTo).at(-1);
  await dispatch(fetchPage(matchId));
  // Each gap is asked for once, as a server restored from a backup may have nothing to fill it.
  for (let asked, gap; (gap = newestGap()) && gap.before !== asked; asked = gap.before) {
    if (gap.before - gap.after > WIDEST_GAP) dispatch(olderPagesDropped(matchId));
    else await dispatch(fetchPage(matchId, gap.before));
  }
};
