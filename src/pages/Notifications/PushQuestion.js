import { useIsFocused } from '@react-navigation/native';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { Text } from '../../components/ui/Text';
import { questionClosed, selectPush, turnPushOn } from '../../utils/session/push';
import { useAppDispatch, useAppSelector } from '../../utils/state/hooks';
import { WHAT_IT_SHOWS } from './words';

/** Asks after the first like, when there is something to wait for. It waits for a tab to be on screen. */
export function PushQuestion() {
  const dispatch = useAppDispatch();
  const { isAsking } = useAppSelector(selectPush);
  const isOnTab = useIsFocused();
  return (
    <ConfirmSheet
      title="Know when they answer?"
      body="We can tell you of new matches, messages and likes while the app is closed."
      action="Notify me"
      cancel="Not now"
      isDanger={false}
      isOpen={isAsking && isOnTab}
      perform={() => dispatch(turnPushOn())}
      onClose={() => dispatch(questionClosed())}
    >
      <Text color="muted">{WHAT_IT_SHOWS}</Text>
    </ConfirmSheet>
  );
}
