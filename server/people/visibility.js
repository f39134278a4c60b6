import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */

/** @typedef {string | RawBuilder<unknown>} Who A member's id, or a column that holds one. */

/** The member in the query's `profiles` row. */
export const THEM = sql.ref('profiles.userId');

/**
 * Whether one member likes another now. "Not for me" suspends a like until it is answered.
 * "offset 0" keeps this one index look-up, where the planner might read all of a member's likes.
 * @param {Who} from
 * @param {Who} to
 * @returns {RawBuilder<boolean>}
 */
export const isLiking = (from, to) => sql`exists (
  select from likes as given
  where given.from_id = ${from} and given.to_id = ${to}
    and (given.answered or not exists (
      select from passes where passes.from_id = given.from_id and passes.to_id = given.to_id
    ))
  offset 0
)`;

/**
 * Who may see whom: the one rule behind every route, photo and event.
 * True if the viewer may see the member in the query's `profiles` row.
 * @param {string} viewerId
 * @returns {RawBuilder<boolean>}
 */
export const visibleTo = (viewerId) => sql`(
  -- I always see myself.
  ${THEM} = ${viewerId} or (
    -- To see others I need a profile of my own, which only an adult can make.
    exists (select from profiles as mine where mine.user_id = ${viewerId})
    -- A block, whoever made it, or an ended match hides us from each other for good.
    and ${THEM} not in (
      select to_id from blocks where from_id = ${viewerId}
      union all select from_id from blocks where to_id = ${viewerId}
      union all select other_id from match_sides where user_id = ${viewerId} and ended_at is not null
    )
    -- An incognito member shows only to those they like.
    and (not profiles.incognito or ${isLiking(THEM, viewerId)})
  )
)`;
