import { View } from 'react-native';
import { GROUPS } from '../../utils/rules/identities';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Text } from './Text';

const INK = /** @type {const} */ ({
  aceIdentities: 'ace',
  romanticIdentities: 'romantic',
  sexAttitudes: 'text',
});

/**
 * One identity. Its colour shows its group, and its accessible name says it.
 * @param {{group: import('../../utils/rules/identities').GroupName, label: string}} props
 */
export function Chip({ group, label }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="group"
      aria-label={`${GROUPS[group].title}: ${label}`}
      style={[styles.chip, styles[group]]}
    >
      <Text variant="label" color={INK[group]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.card,
  },
  aceIdentities: { backgroundColor: colors.aceFill },
  romanticIdentities: { backgroundColor: colors.romanticFill },
  sexAttitudes: { backgroundColor: colors.sunken },
}));
