import { View } from 'react-native';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { Icon } from '../../components/ui/Icon';
import { Check } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { TOUCH_TARGET, radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';

/**
 * One filter's options. Those chosen show their definitions underneath.
 * @template Value
 * @param {object} props
 * @param {string} props.title
 * @param {{value: Value, label: string, meaning?: string}[]} props.options
 * @param {readonly Value[]} props.chosen
 * @param {(value: Value) => void} props.onPress
 * @param {boolean} [props.isSingle]
 */
export function FilterChips({ title, options, chosen, onPress, isSingle }) {
  const styles = useStyles();
  const defined = options.filter(({ value, meaning }) => meaning && chosen.includes(value));

  return (
    <FieldGroup title={title} role={isSingle ? 'radiogroup' : 'group'}>
      <View style={styles.chips}>
        {options.map(({ value, label }) => {
          const isOn = chosen.includes(value);
          return (
            <Touchable
              key={label}
              role={isSingle ? 'radio' : 'checkbox'}
              label={label}
              isOn={isOn}
              onPress={() => onPress(value)}
              style={styles.target}
            >
              <View style={[styles.chip, isOn && styles.chosen]}>
                {isOn && <Icon glyph={Check} color="onPrimary" size={16} />}
                <Text variant="label" color={isOn ? 'onPrimary' : 'text'} style={styles.label}>
                  {label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      {defined.map(({ label, meaning }) => (
        <Text key={label} variant="caption" color="muted">
          {label}: {meaning}
        </Text>
      ))}
    </FieldGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.xs },
  target: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
