import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsWide } from '../../utils/theme/useIsWide';
import { Conversation } from './Conversation';

/**
 * A chat on its own. On a wide window it hands over to Chats, which shows it beside the list.
 * @param {import('../../utils/navigation/routes').PageProps<'Chat'>} props
 */
export function Chat({ route, navigation }) {
  const { matchId } = route.params;
  const isWide = useIsWide();
  const isHandedOver = useIsFocused() && isWide;

  useEffect(() => {
    if (isHandedOver) navigation.popTo('Tabs', { screen: 'Chats', params: { matchId } });
  }, [isHandedOver, matchId, navigation]);

  if (isWide) return null;
  return (
    <Conversation
      key={matchId}
      matchId={matchId}
      onBack={() => navigation.goBack()}
      onLeave={() => navigation.popTo('Tabs', { screen: 'Chats' })}
    />
  );
}
