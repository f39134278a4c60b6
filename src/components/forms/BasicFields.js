import { StyleSheet, View } from 'react-native';
import { LIMITS } from '../../utils/rules/limits';
import { textLength } from '../../utils/rules/text';
import { space } from '../../utils/theme/tokens';
import { FieldGroup } from '../ui/FieldGroup';
import { TextField } from '../ui/TextField';

/** @import { ProfileForm } from '../../utils/forms/useProfileForm' */

const DATE_PARTS = /** @type {const} */ ([
  { part: 'day', label: 'Day', placeholder: 'DD' },
  { part: 'month', label: 'Month', placeholder: 'MM' },
  { part: 'year', label: 'Year', placeholder: 'YYYY' },
]);

/** @param {{form: ProfileForm}} props */
export function NameField({ form }) {
  return (
    <TextField
      label="Display name"
      hint="A nickname is fine."
      autoComplete="off"
      autoCapitalize="words"
      autoCorrect={false}
      value={form.draft.displayName}
      onChangeText={(name) =>
        form.set('displayName', name, textLength(name) >= LIMITS.displayName.min)
      }
      onBlur={() => form.touch('displayName')}
      error={form.errorOf('displayName')}
    />
  );
}

/** @param {{form: ProfileForm}} props */
export function BirthDateField({ form }) {
  const date = form.draft.birthDate;
  const error = form.errorOf('birthDate');

  /** @param {typeof date} next */
  const change = (next) =>
    form.set('birthDate', next, Boolean(next.day && next.month) && next.year.trim().length >= 4);

  return (
    <FieldGroup title="Date of birth" hint="Others see only your age." error={error}>
      <View style={styles.parts}>
        {DATE_PARTS.map(({ part, ...input }) => (
          <TextField
            key={part}
            {...input}
            inputMode="numeric"
            autoComplete="off"
            value={date[part]}
            onChangeText={(text) => change({ ...date, [part]: text })}
            onBlur={() => (date.year || part === 'year') && form.touch('birthDate')}
            isInvalid={Boolean(error)}
            style={part === 'year' ? styles.year : styles.part}
          />
        ))}
      </View>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', gap: space.sm },
  part: { flex: 3 },
  year: { flex: 4 },
});
