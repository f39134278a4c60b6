import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectUserId } from '../state/account';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectIsForeground } from '../state/network';
import { markedRead } from './readMarks';

/** @import { Message } from '../rules/schemas/replies' */
/** @import { Row } from './rows' */

/** @param {Row} row */
const seqOf = (row) => (row.kind === 'message' && 'seq' in row.message ? row.message.seq : 0);

/**
 * Marks a chat read up to the newest message that has been on screen, and counts those below it.
 * @param {string} matchId
 * @param {Message[]} messages
 * @param {number} readableTo
 */
export function useReading(matchId, messages, readableTo) {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const isForeground = useAppSelector(selectIsForeground);
  const isLooking = useIsFocused() && isForeground;
  // The list follows new messages for as long as the newest is in view.
  const [{ inView, isFollowing }, setView] = useState({ inView: 0, isFollowing: true });
  const [seenTo, setSeenTo] = useState(0);
  if (isLooking && inView > seenTo) setSeenTo(inView);

  const upTo = Math.min(seenTo, readableTo);
  useEffect(() => {
    if (upTo > 0) dispatch(markedRead({ matchId, upTo }));
  }, [dispatch, matchId, upTo]);

  /** @param {Row[]} rows */
  function onShown(rows) {
    const seq = Math.max(0, ...rows.map(seqOf));
    // Nothing numbered is in view, as among several unsent messages.
    if (seq === 0) return;
    const view = { inView: seq, isFollowing: seq === messages.at(-1)?.seq };
    if (view.inView !== inView || view.isFollowing !== isFollowing) setView(view);
  }

  const unseen = isFollowing
    ? 0
    : messages.filter(({ seq, senderId }) => seq > seenTo && senderId !== userId).length;
  return { unseen, onShown };
}
