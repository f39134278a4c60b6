import { View } from 'react-native';
import { radius, space } from '../../utils/theme/tokens';
import { themedStyles } from '../../utils/theme/useTheme';
import { Text } from '../ui/Text';
import { TypedText } from '../ui/TypedText';

const BRIEF_LINES = 3;

/**
 * A member's own words, under the prompt that they answer.
 * @param {{question?: string, answer: string, isProse?: boolean, isBrief?: boolean}} props
 *   Prose, such as a bio, is too long for the heading face. Brief shows only the start.
 */
export function Words({ question, answer, isProse, isBrief }) {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isBrief && styles.brief, isProse && !isBrief && styles.prose]}>
      {question ? (
        <Text variant="label" color="warm">
          {question}
        </Text>
      ) : null}
      <TypedText
        selectable={!isBrief}
        variant={isProse ? 'body' : isBrief ? 'heading' : 'quote'}
        numberOfLines={isBrief ? BRIEF_LINES : undefined}
      >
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
  prose: { borderWidth: 1, borderColor: colors.divider, backgroundColor: colors.surface },
  brief: {
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
    borderRadius: radius.input,
  },
}));
