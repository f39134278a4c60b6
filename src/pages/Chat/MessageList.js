import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Spinner } from '../../components/ui/Spinner';
import { queueMessage, removeFromOutbox } from '../../utils/chat/outbox';
import { ListCell } from '../../utils/device/ListCell';
import { isSameDay } from '../../utils/format/time';
import { selectUserId } from '../../utils/state/account';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { space } from '../../utils/theme/tokens';
import { Bubble, timeOf } from './Bubble';

/** @import { Unsent } from '../../utils/chat/outbox' */
/** @import { Message } from '../../utils/rules/schemas/replies' */

const ANCHOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

/** @param {{conversation: ReturnType<typeof import('../../utils/chat/useConversation').useConversation>, name: string}} props */
export function MessageList({
  conversation: { messages, unsent, hasOlder, isLoadingOlder, showOlder },
  name,
}) {
  const dispatch = useAppDispatch();
  const userId = useAppSelector(selectUserId);
  const list = useRef(
    /** @type {import('@shopify/flash-list').FlashListRef<Message | Unsent> | null} */ (null),
  );

  /** @type {(message: Message | Unsent) => string | undefined} */
  const senderOf = useCallback(
    (message) => ('senderId' in message ? message.senderId : userId),
    [userId],
  );
  // The same before and after it is sent, so that its bubble stays put.
  /** @type {(message: Message | Unsent) => string} */
  const keyOf = useCallback((message) => `${senderOf(message)} ${message.id}`, [senderOf]);

  const rows = useMemo(() => {
    const hasArrived = (/** @type {Unsent} */ { id }) =>
      messages.some((sent) => sent.id === id && sent.senderId === userId);
    return [...messages, ...unsent.filter((message) => !hasArrived(message))];
  }, [messages, unsent, userId]);

  // Sending brings the member back to the newest message, however far up they were reading.
  const newestUnsentId = unsent.at(-1)?.id;
  useEffect(() => {
    if (newestUnsentId) list.current?.scrollToEnd({ animated: false });
  }, [newestUnsentId]);

  const retry = useCallback(
    (/** @type {Unsent} */ message) => dispatch(queueMessage(message)),
    [dispatch],
  );
  const discard = useCallback(
    (/** @type {Unsent} */ message) => dispatch(removeFromOutbox(({ id }) => id === message.id)),
    [dispatch],
  );

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={keyOf}
      CellRendererComponent={ListCell}
      renderItem={({ item, index }) => (
        <Bubble
          message={item}
          isMine={senderOf(item) === userId}
          author={senderOf(item) === userId ? 'You' : name}
          startsDay={index === 0 ? !hasOlder : !isSameDay(timeOf(item), timeOf(rows[index - 1]))}
          onRetry={retry}
          onDiscard={discard}
        />
      )}
      maintainVisibleContentPosition={ANCHOR}
      onStartReached={showOlder}
      onStartReachedThreshold={1}
      keyboardShouldPersistTaps="handled"
      // On the web any scroll would count as a drag, and take the focus from the message box.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      tabIndex={0}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        hasOlder ? (
          <View style={styles.older}>
            {isLoadingOlder ? (
              <Spinner />
            ) : (
              <Button kind="plain" title="Load earlier messages" onPress={showOlder} />
            )}
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
  older: { minHeight: 64, justifyContent: 'center' },
});
