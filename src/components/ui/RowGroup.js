import { Children } from 'react';
import { View } from 'react-native';
import { radius } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';

/**
 * Rows on one card, with a line between each.
 * @param {{children: import('react').ReactNode}} props
 */
export function RowGroup({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  divided: { borderTopWidth: 1, borderColor: colors.divider },
}));
