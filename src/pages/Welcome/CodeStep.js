import { useState } from 'react';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { useOnline } from '../../components/ui/contexts';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { checked } from '../../utils/forms/checked';
import { useAction } from '../../utils/forms/useAction';
import { codeAnswer } from '../../utils/rules/schemas/account';
import { askForCode, signIn } from '../../utils/session/signIn';
import { useAppDispatch } from '../../utils/state/hooks';
import { noticeShown } from '../../utils/state/notices';

/** @param {{email: string, onBack: () => void}} props */
export function CodeStep({ email, onBack }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const [code, setCode] = useState('');
  const verify = useAction(async () => dispatch(signIn(checked(codeAnswer, { email, code }))));
  const resend = useAction(async () => {
    await dispatch(askForCode(email));
    verify.clearFailure();
    setCode('');
    dispatch(noticeShown('A new code is on its way. Earlier ones no longer work.'));
  });

  return (
    <Screen scrolls header={<Header title="Check your email" onBack={onBack} />}>
      <Text color="muted">
        We sent six digits to <Text>{email}</Text>. They work for 10 minutes.
      </Text>
      <TextField
        label="Code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        value={code}
        onChangeText={(text) => {
          verify.clearFailure();
          setCode(text);
        }}
        onSubmitEditing={() => verify.run()}
        error={verify.failure?.message}
      />
      <Button title="Continue" isBusy={verify.isBusy} disabled={!isOnline} onPress={verify.run} />
      <Button
        kind="plain"
        title="Send a new code"
        isBusy={resend.isBusy}
        disabled={!isOnline}
        onPress={resend.run}
      />
      <Problem message={resend.failure?.message} />
    </Screen>
  );
}
