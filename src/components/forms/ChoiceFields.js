import { toggled } from '../../utils/forms/toggled';
import { GROUPS } from '../../utils/rules/identities';
import { INTENT_TERMS } from '../../utils/rules/terms';
import { FieldGroup } from '../ui/FieldGroup';
import { TextField } from '../ui/TextField';
import { ChoiceList } from './ChoiceList';

/** @import { ProfileForm } from '../../utils/forms/useProfileForm' */

/** @param {{form: ProfileForm}} props */
export function IntentField({ form }) {
  return (
    <FieldGroup role="radiogroup" title="Looking for" error={form.errorOf('intent')}>
      <ChoiceList
        role="radio"
        terms={INTENT_TERMS}
        chosen={[form.draft.intent]}
        onPress={(intent) => form.set('intent', intent)}
      />
    </FieldGroup>
  );
}

/** @param {{form: ProfileForm, group: import('../../utils/rules/identities').GroupName}} props */
export function IdentityField({ form, group }) {
  const { title, terms } = GROUPS[group];
  const chosen = form.draft[group];
  const isAce = group === 'aceIdentities';
  return (
    <FieldGroup
      title={title}
      hint={isAce ? 'Choose one or more.' : 'Optional. Choose any that fit.'}
      error={form.errorOf(group)}
    >
      <ChoiceList
        role="checkbox"
        terms={terms}
        chosen={chosen}
        onPress={(code) => form.set(group, toggled(chosen, code))}
      />
      {isAce && form.draft.aceIdentities.includes('other') && (
        <TextField
          label="In your own words"
          hint="Optional. Shown on your profile in place of “Other”."
          value={form.draft.aceOther}
          onChangeText={(text) => form.set('aceOther', text)}
          error={form.errorOf('aceOther')}
        />
      )}
    </FieldGroup>
  );
}
