import { StyleSheet, View } from 'react-native';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { TextField } from '../../components/ui/TextField';
import { toggled } from '../../utils/forms/toggled';
import { GROUPS, GROUP_NAMES } from '../../utils/rules/identities';
import { INTENTS } from '../../utils/rules/intent';
import { LIMITS } from '../../utils/rules/limits';
import { INTENT_TERMS } from '../../utils/rules/terms';
import { space } from '../../utils/theme/tokens';
import { FilterChips } from './FilterChips';

/** @typedef {Omit<import('../../utils/rules/schemas/filters').Filters, 'ageMin' | 'ageMax'> & {ageMin: string, ageMax: string}} FilterDraft */

const DISTANCES_KM = [LIMITS.distanceKm.min, 10, 25, 50, 100, 250, LIMITS.distanceKm.max];

const INTENT_OPTIONS = INTENTS.map((value) =>
  value === 'both'
    ? { value, label: 'Open to both', meaning: 'only people who would welcome either.' }
    : { value, label: INTENT_TERMS[value].label, meaning: 'includes people who are open to both.' },
);

const AGE_FIELDS = /** @type {const} */ ([
  { field: 'ageMin', label: 'Youngest' },
  { field: 'ageMax', label: 'Oldest' },
]);

/** @param {{draft: FilterDraft, errors: Record<string, string>, onChange: (change: Partial<FilterDraft>) => void}} props */
export function FilterFields({ draft, errors, onChange }) {
  // Another client may have saved a distance that is not one of the usual ones.
  const distances = [...new Set([...DISTANCES_KM, draft.maxDistanceKm ?? DISTANCES_KM[0]])].sort(
    (a, b) => a - b,
  );

  return (
    <>
      <FilterChips
        title="Looking for"
        options={INTENT_OPTIONS}
        chosen={draft.intents}
        onPress={(intent) => onChange({ intents: toggled(draft.intents, intent) })}
      />
      <FilterChips
        isSingle
        title="Distance"
        options={[
          ...distances.map((value) => ({ value, label: `${value} km` })),
          { value: null, label: 'Anywhere' },
        ]}
        chosen={[draft.maxDistanceKm]}
        onPress={(maxDistanceKm) => onChange({ maxDistanceKm })}
      />
      <FieldGroup title="Age" hint={`${LIMITS.ageFilter.max} includes everyone older.`}>
        <View style={styles.ages}>
          {AGE_FIELDS.map(({ field, label }) => (
            <TextField
              key={field}
              label={label}
              inputMode="numeric"
              selectTextOnFocus
              value={draft[field]}
              onChangeText={(text) => onChange({ [field]: text })}
              error={errors[field]}
              style={styles.age}
            />
          ))}
        </View>
      </FieldGroup>
      {GROUP_NAMES.map((group) => (
        <FilterChips
          key={group}
          title={GROUPS[group].title}
          options={Object.entries(GROUPS[group].terms).map(([value, term]) => ({
            value,
            ...term,
          }))}
          chosen={draft[group]}
          onPress={(code) => onChange({ [group]: toggled(draft[group], code) })}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', gap: space.md },
  age: { flex: 1 },
});
