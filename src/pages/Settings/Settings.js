import { useState } from 'react';
import { Header } from '../../components/navigation/Header';
import { Button } from '../../components/ui/Button';
import { useOnline } from '../../components/ui/contexts';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { Trash } from '../../components/ui/icons';
import { Problem } from '../../components/ui/Problem';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useAction } from '../../utils/forms/useAction';
import { deleteConfirmation } from '../../utils/rules/schemas/account';
import { deleteAccount } from '../../utils/session/auth';
import { useAppDispatch } from '../../utils/state/hooks';

/** @param {import('../../utils/navigation/routes').PageProps<'Settings'>} props */
export function Settings({ navigation }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const [confirm, setConfirm] = useState('');
  const { run, isBusy, failure } = useAction(() => dispatch(deleteAccount(confirm)));
  const isConfirmed = deleteConfirmation.safeParse({ confirm }).success;

  return (
    <Screen scrolls header={<Header title="Settings" onBack={() => navigation.goBack()} />}>
      <FieldGroup title="What others see">
        <Text color="muted">
          Your name, age, photos, bio, identities, what you are looking for, and a rough distance.
          Never your email, birth date, city, position or when you were last here.
        </Text>
      </FieldGroup>
      <FieldGroup title="Delete account">
        <Text color="muted">
          This erases your profile, photos, likes, matches and messages at once. It cannot be
          undone.
        </Text>
        <TextField
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          value={confirm}
          onChangeText={setConfirm}
        />
        <Button
          kind="danger"
          icon={Trash}
          title="Delete account"
          isBusy={isBusy}
          disabled={!isConfirmed || !isOnline}
          onPress={run}
        />
        <Problem message={failure?.message} />
      </FieldGroup>
      <Text variant="caption" color="muted">
        City data from GeoNames (geonames.org), under CC BY 4.0.
      </Text>
    </Screen>
  );
}
