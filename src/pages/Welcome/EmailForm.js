import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { useOnline } from '../../components/ui/contexts';
import { TextField } from '../../components/ui/TextField';
import { checked } from '../../utils/forms/checked';
import { useAction } from '../../utils/forms/useAction';
import { codeRequest } from '../../utils/rules/schemas/account';
import { askForCode } from '../../utils/session/signIn';
import { useAppDispatch } from '../../utils/state/hooks';
import { space } from '../../utils/theme/tokens';

/** @param {{email: string, onChange: (email: string) => void, onSent: () => void}} props */
export function EmailForm({ email, onChange, onSent }) {
  const dispatch = useAppDispatch();
  const isOnline = useOnline();
  const { run, isBusy, failure, clearFailure } = useAction(async () => {
    await dispatch(askForCode(checked(codeRequest, { email }).email));
    onSent();
  });

  return (
    <View style={styles.form}>
      <TextField
        label="Email"
        hint="For adults, 18 and over. Our email does not say what kind of app this is."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={email}
        onChangeText={(text) => {
          clearFailure();
          onChange(text);
        }}
        onSubmitEditing={() => run()}
        error={failure?.message}
      />
      <Button title="Send me a code" isBusy={isBusy} disabled={!isOnline} onPress={run} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: space.lg, paddingHorizontal: space.sm } });
