import { useState } from 'react';
import { View } from 'react-native';
import { ChipButton } from '../../components/ui/Chip';
import { FieldGroup } from '../../components/ui/FieldGroup';
import { Icon } from '../../components/ui/Icon';
import { Check, ChevronDown } from '../../components/ui/icons';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { TOUCH_TARGET, radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';

/**
 * One filter's options. Rare ones wait behind "More", and those chosen show their definitions.
 * @template Value
 * @param {object} props
 * @param {string} props.title
 * @param {{value: Value, label: string, meaning?: string, isRare?: boolean}[]} props.options
 * @param {readonly Value[]} props.chosen
 * @param {(value: Value) => void} props.onPress
 * @param {boolean} [props.isSingle]
 * @param {string} [props.error]
 */
export function FilterChips({ title, options, chosen, onPress, isSingle, error }) {
  const styles = useStyles();
  const [showsAll, setShowsAll] = useState(() =>
    options.some(({ value, isRare }) => isRare && chosen.includes(value)),
  );
  const common = options.filter(({ isRare }) => !isRare);
  const shown = showsAll ? [...common, ...options.filter(({ isRare }) => isRare)] : common;
  const defined = options.filter(({ value, meaning }) => meaning && chosen.includes(value));

  return (
    <FieldGroup title={title} error={error} role={isSingle ? 'radiogroup' : 'group'}>
      <View style={styles.chips}>
        {shown.map(({ value, label }) => {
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
        {shown.length < options.length && (
          <ChipButton
            label="More"
            name={`More: ${title}`}
            endIcon={ChevronDown}
            onPress={() => setShowsAll(true)}
          />
        )}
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
