import { aimed, hasStatus, isMe } from '../scenes.js';

export const SURFACES = {
  'POST /blocks': aimed(
    (me, { id }) => me.request('POST', '/blocks', { userId: id }),
    isMe,
    hasStatus(422),
  ),
};
