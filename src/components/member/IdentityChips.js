import { StyleSheet, View } from 'react-native';
import { identitiesOf } from '../../utils/format/profile';
import { space } from '../../utils/theme/tokens';
import { Chip } from '../ui/Chip';

/** @param {{profile: import('../../utils/format/profile').Identities}} props */
export function IdentityChips({ profile }) {
  return (
    <View style={styles.chips}>
      {identitiesOf(profile).map(({ group, label }, index) => (
        // By position, so that a recycled card reuses its chips.
        <Chip key={index} group={group} label={label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
