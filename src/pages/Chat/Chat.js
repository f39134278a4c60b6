import { StyleSheet } from 'react-native';
import { Photo } from '../../components/member/Photo';
import { SafetyMenu } from '../../components/member/SafetyMenu';
import { Header } from '../../components/navigation/Header';
import { Heading } from '../../components/ui/Heading';
import { MessageCircle, UserRoundX } from '../../components/ui/icons';
import { Screen } from '../../components/ui/Screen';
import { Pending, StateView } from '../../components/ui/StateView';
import { Touchable } from '../../components/ui/Touchable';
import { block, unmatch, useMatchQuery } from '../../utils/api/matches';
import { useRecovery } from '../../utils/api/queryHooks';
import { useConversation } from '../../utils/chat/useConversation';
import { nameOf } from '../../utils/format/profile';
import { useMemberActions } from '../../utils/navigation/useMemberActions';
import { useAppDispatch } from '../../utils/state/hooks';
import { TOUCH_TARGET, radius, space } from '../../utils/theme/tokens';
import { Composer } from './Composer';
import { MessageList } from './MessageList';

/** @param {{match: import('../../utils/rules/schemas/replies').Match}} props */
function Partner({ match: { id, profile } }) {
  const { onOpen } = useMemberActions();
  return (
    <Touchable
      label={`${nameOf(profile)}: view profile`}
      onPress={() => onOpen(profile, id)}
      style={styles.partner}
    >
      <Photo path={profile.photos[0].thumbUrl} style={styles.photo} />
      <Heading level={1} maxScale={1.5} numberOfLines={1} style={styles.name}>
        {nameOf(profile)}
      </Heading>
    </Touchable>
  );
}

/** @param {import('../../utils/navigation/routes').PageProps<'Chat'>} props */
export function Chat({ route, navigation }) {
  const { matchId } = route.params;
  const dispatch = useAppDispatch();
  const query = useMatchQuery(matchId);
  useRecovery(query);
  const match = query.currentData;
  const name = match ? nameOf(match.profile) : 'Your match';
  const conversation = useConversation(matchId);
  const { messages, unsent, draft, hasEnded, isLoaded, failure, retry } = conversation;
  const leave = () => navigation.popTo('Tabs', { screen: 'Chats' });

  function body() {
    if (hasEnded) {
      return (
        <StateView
          icon={UserRoundX}
          title="This chat has ended"
          body="It is no longer available."
          action={{ title: 'Back to Chats', onPress: leave }}
        />
      );
    }
    // What waits to be sent is shown even if the history cannot be fetched.
    if (!isLoaded && !(failure && unsent.length > 0))
      return <Pending failure={failure} retry={retry} />;
    if (messages.length + unsent.length === 0) {
      return (
        <StateView
          icon={MessageCircle}
          title={`You matched with ${name}`}
          body="Say hello, or ask about something on their profile."
        />
      );
    }
    // The list starts at its end, so it starts again once the history is in.
    return <MessageList key={String(isLoaded)} conversation={conversation} name={name} />;
  }

  return (
    <Screen
      header={
        <Header
          title={match && !hasEnded ? <Partner match={match} /> : 'Chat'}
          onBack={() => navigation.goBack()}
        >
          {match && (
            <SafetyMenu
              name={name}
              isAvailable={!hasEnded}
              onUnmatch={() => dispatch(unmatch(match))}
              onBlock={() => dispatch(block(match.profile))}
              onDone={leave}
            />
          )}
        </Header>
      }
      footer={!hasEnded && <Composer key={matchId} matchId={matchId} draft={draft} />}
    >
      {body()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  partner: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 36, borderRadius: radius.pill },
  name: { flex: 1 },
});
