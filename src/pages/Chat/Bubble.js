import { memo } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { clockTime, dayLabel } from '../../utils/format/time';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';

/** @import { Unsent } from '../../utils/chat/outbox' */
/** @import { Message } from '../../utils/rules/schemas/replies' */

const STATUS_LABELS = {
  sent: 'Sent',
  sending: 'Sending…',
  failed: 'Failed to send',
  refused: 'Could not be sent',
};

/**
 * @param {Message | Unsent} message
 */
export const timeOf = (message) => ('sentAt' in message ? message.sentAt : message.writtenAt);

/** @param {{message: Message | Unsent, author: string, isMine: boolean, startsDay: boolean, onRetry: (message: Unsent) => void, onDiscard: (message: Unsent) => void}} props */
function PlainBubble({ message, author, isMine, startsDay, onRetry, onDiscard }) {
  const styles = useStyles();
  const unsent = 'status' in message ? message : undefined;
  const status = unsent?.status ?? 'sent';
  const hasFailed = status === 'failed' || status === 'refused';
  const isSolid = isMine && !unsent;
  const time = clockTime(timeOf(message));
  const caption = isMine ? `${time} · ${STATUS_LABELS[status]}` : time;

  return (
    <View style={styles.row}>
      {startsDay && (
        <Text variant="caption" color="muted" style={styles.day}>
          {dayLabel(timeOf(message))}
        </Text>
      )}
      <View
        accessible
        role="article"
        aria-label={`${author}: ${message.text}. ${caption}`}
        style={[styles.bubble, isMine ? styles.mine : styles.theirs, unsent && styles.unsent]}
      >
        <Text selectable color={isSolid ? 'onPrimary' : 'text'}>
          {message.text}
        </Text>
        <Text
          variant="caption"
          color={isSolid ? 'onPrimary' : hasFailed ? 'danger' : 'muted'}
          style={styles.caption}
        >
          {caption}
        </Text>
      </View>
      {unsent && hasFailed && (
        <View style={styles.actions}>
          <Button kind="plain" title="Delete" onPress={() => onDiscard(unsent)} />
          {status === 'failed' && (
            <Button kind="plain" title="Retry" onPress={() => onRetry(unsent)} />
          )}
        </View>
      )}
    </View>
  );
}

export const Bubble = memo(PlainBubble);

const useStyles = themedStyles((colors) => ({
  row: { paddingHorizontal: space.md, paddingVertical: 3 },
  day: { paddingVertical: space.md, textAlign: 'center', fontWeight: '600' },
  bubble: {
    maxWidth: '84%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.primary,
  },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    backgroundColor: colors.sunken,
  },
  unsent: { backgroundColor: colors.aceFill },
  caption: { alignSelf: 'flex-end' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
}));
