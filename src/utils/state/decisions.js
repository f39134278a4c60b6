// Refetching a list would reorder it and lose the member's place. So lists stay as they were
// fetched, and members decided on since then are left out as they are drawn. Undo is then exact.
import { createSlice } from '@reduxjs/toolkit';
import { addSlice } from './slices';

/** @import { PublicProfile } from '../rules/schemas/replies' */

/** @typedef {'liked' | 'passed' | 'gone'} Verdict */
/** @typedef {{verdict: Verdict, confirmedAt: number | null, earlier?: Decision}} Decision */
/** @typedef {Record<string, Decision>} Decisions */

const initialState = /** @type {Decisions} */ ({});

/**
 * @template Payload
 * @typedef {import('../store').Reducer<typeof initialState, Payload>} Reducer
 */

const decisionsSlice = createSlice({
  name: 'decisions',
  initialState,
  reducers: {
    /** @type {Reducer<{userId: string, verdict: Verdict, confirmedAt?: number}>} */
    decided(decisions, { payload: { userId, verdict, confirmedAt } }) {
      decisions[userId] = { verdict, confirmedAt: confirmedAt ?? null, earlier: decisions[userId] };
    },
    /** @type {Reducer<{userId: string, verdict: Verdict, at: number}>} */
    decisionConfirmed(decisions, { payload: { userId, verdict, at } }) {
      if (decisions[userId]?.verdict === verdict) decisions[userId].confirmedAt = at;
    },
    /** @type {Reducer<string>} */
    decisionWithdrawn(decisions, { payload: userId }) {
      const earlier = decisions[userId]?.earlier;
      if (earlier) decisions[userId] = earlier;
      else delete decisions[userId];
    },
  },
  selectors: { selectDecisions: (decisions) => decisions },
});

export const { decided, decisionConfirmed, decisionWithdrawn } = decisionsSlice.actions;
export const { selectDecisions } = addSlice(decisionsSlice);

/** @param {string} userId */
export const memberGone = (userId) => decided({ userId, verdict: 'gone', confirmedAt: Date.now() });

/**
 * The members of a list that are still to be shown. A page asked for after a decision was
 * confirmed already reflects it, and is believed.
 * @param {{items: PublicProfile[], requestedAt: number}[]} pages
 * @param {Decisions} decisions
 */
export function undecidedMembers(pages, decisions) {
  return pages.flatMap(({ items, requestedAt }) =>
    items.filter(({ id, relation }) => {
      const decision = decisions[id];
      if (!decision || (decision.confirmedAt ?? Infinity) < requestedAt) return true;
      return decision.verdict === 'liked' && relation === 'liked';
    }),
  );
}
