import { Platform, StyleSheet } from 'react-native';
import { tidyText } from '../../utils/rules/text';
import { Text } from './Text';

/**
 * Text that somebody typed. Each line takes its own direction, and nothing is drawn outside its box.
 * @param {Parameters<typeof Text>[0]} props Give it a string, or the parts of a tidied one.
 */
export function TypedText({ children, style, ...props }) {
  return (
    <Text style={[styles.typed, style]} {...props}>
      {typeof children === 'string' ? tidyText(children) : children}
    </Text>
  );
}

const styles = StyleSheet.create({
  typed: {
    overflow: 'hidden',
    // Phones do this unasked.
    ...Platform.select({ web: /** @type {object} */ ({ unicodeBidi: 'plaintext' }) }),
  },
});
