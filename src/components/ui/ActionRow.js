import { View } from 'react-native';
import { space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Button } from './Button';
import { Text } from './Text';

const WORDS_WIDTH = 160;

/**
 * An entry in a list, with the one button that acts on it. It wraps when there is no room.
 * @param {{detail: string, action: Omit<import('./Button').ButtonProps, 'kind'>, children: import('react').ReactNode}} props
 */
export function ActionRow({ detail, action, children }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        {children}
        <Text variant="label" color="muted" style={styles.detail}>
          {detail}
        </Text>
      </View>
      <Button kind="plain" {...action} style={styles.button} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: WORDS_WIDTH },
  detail: { fontWeight: '400' },
  button: { marginRight: -space.sm, paddingHorizontal: space.sm },
}));
