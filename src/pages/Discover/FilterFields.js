import { StyleSheet, View } from 'react-native';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { RowGroup } from '../../components/ui/RowGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextField } from '../../components/ui/TextField';
import { distanceLabel } from '../../utils/format/distance';
import { toggled } from '../../utils/forms/toggled';
import { RINGS_KM } from '../../utils/rules/distance';
import { LIMITS } from '../../utils/rules/limits';
import { space } from '../../utils/theme/tokens';
import { FilterChips } from './FilterChips';
import { FIRST_LISTS, OTHER_LISTS, listOf } from './filterChoices';

/** @typedef {Omit<import('../../utils/rules/schemas/filters').Filters, 'ageMin' | 'ageMax'> & {ageMin: string, ageMax: string}} FilterDraft */

const AGE_FIELDS = /** @type {const} */ ([
  { name: 'ageMin', label: 'Youngest' },
  { name: 'ageMax', label: 'Oldest' },
]);

/** @param {{form: ReturnType<typeof import('../../utils/forms/useForm').useForm<FilterDraft, any>>}} props */
export function FilterFields({ form }) {
  const { values, set } = form;
  // Another client may have saved a distance that is not one of the usual ones.
  const distances = [...new Set([...RINGS_KM, values.maxDistanceKm ?? RINGS_KM[0]])].sort(
    (a, b) => a - b,
  );

  /** @param {import('./filterChoices').ListName} name */
  function chipsFor(name) {
    const { title, terms } = listOf(name);
    return (
      <FilterChips
        key={name}
        title={title}
        options={Object.entries(terms).map(([value, term]) => ({ value, ...term }))}
        chosen={values[name]}
        error={form.errorOf(name)}
        onPress={(code) => set(name, /** @type {any} */ (toggled(values[name], code)))}
      />
    );
  }

  return (
    <>
      {FIRST_LISTS.map(chipsFor)}
      <FieldGroup title="Age" hint={`${LIMITS.ageFilter.max} includes everyone older.`}>
        <View style={styles.ages}>
          {AGE_FIELDS.map(({ name, label }) => (
            <TextField
              key={name}
              label={label}
              inputMode="numeric"
              selectTextOnFocus
              style={styles.age}
              {...form.field(name)}
            />
          ))}
        </View>
      </FieldGroup>
      <RowGroup>
        <SwitchRow
          title="Two-way filters"
          detail="Hide me from people outside my gender, attitude to sex and age filters, unless I have liked them. Fewer people will find you."
          isOn={values.twoWay}
          onChange={(isOn) => set('twoWay', isOn)}
        />
      </RowGroup>
      <FilterChips
        isSingle
        title="Distance"
        options={[
          ...distances.map((value) => ({ value, label: distanceLabel(value) })),
          { value: null, label: 'Anywhere' },
        ]}
        chosen={[values.maxDistanceKm]}
        onPress={(km) => set('maxDistanceKm', km)}
      />
      <RowGroup>
        <SwitchRow
          title="Nearest first"
          detail="Otherwise, recently active people come first."
          isOn={values.order === 'near'}
          onChange={(isOn) => set('order', isOn ? 'near' : 'recent')}
        />
      </RowGroup>
      {OTHER_LISTS.map(chipsFor)}
    </>
  );
}

const styles = StyleSheet.create({
  ages: { flexDirection: 'row', gap: space.md },
  age: { flex: 1 },
});
