import { View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Text } from '../ui/Text';
import { TypedText } from '../ui/TypedText';

/**
 * A member's own words, under the prompt that they answer.
 * @param {{question?: string, answer: string}} props
 */
export function Words({ question, answer }) {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      {question ? (
        <Text variant="label" color="warm">
          {question}
        </Text>
      ) : null}
      <TypedText selectable variant="quote">
        {answer}
      </TypedText>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: {
    alignSelf: 'stretch',
    gap: space.sm,
    paddingHorizontal: space.lg + space.xs,
    paddingVertical: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.warmFill,
  },
}));
