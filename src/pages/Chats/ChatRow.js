import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { PersonRow } from '../../components/member/PersonRow';
import { Badge, briefCount } from '../../components/ui/Badge';
import { Line } from '../../components/ui/Text';
import { nameOf } from '../../utils/format/profile';
import { briefTime } from '../../utils/format/time';
import { space } from '../../utils/theme/tokens';

/** @import { Match } from '../../utils/rules/schemas/replies' */

const PREVIEW_LENGTH = 120;

/** @param {Match} match */
function preview({ lastMessage, profile }) {
  if (!lastMessage) return 'New match. Say hello.';
  const start = [...lastMessage.text.replace(/\s+/g, ' ')].slice(0, PREVIEW_LENGTH).join('');
  return lastMessage.senderId === profile.id ? start : `You: ${start}`;
}

/** @param {{match: Match, hasFailed: boolean, onOpen: (match: Match) => void}} props */
function Row({ match, hasFailed, onOpen }) {
  const { profile, lastMessage, unreadCount, createdAt } = match;
  const detail = hasFailed ? 'A message was not sent.' : preview(match);
  const time = briefTime(lastMessage?.sentAt ?? createdAt);
  const unread = unreadCount > 0 ? `, ${briefCount(unreadCount)} unread` : '';
  return (
    <PersonRow
      profile={profile}
      title={nameOf(profile)}
      detail={detail}
      label={`${nameOf(profile)}. ${detail} ${time}${unread}`}
      isStrong={hasFailed || unreadCount > 0 || !lastMessage}
      onPress={() => onOpen(match)}
    >
      <View style={styles.end}>
        <Line variant="caption" color="muted" maxScale={1.3}>
          {time}
        </Line>
        <Badge count={unreadCount} />
      </View>
    </PersonRow>
  );
}

export const ChatRow = memo(Row);

const styles = StyleSheet.create({ end: { alignItems: 'flex-end', gap: space.xs } });
