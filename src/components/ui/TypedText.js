import { Platform, StyleSheet } from 'react-native';
import { withoutPiles } from '../../utils/format/typed';
import { Text } from './Text';

/**
 * Text that somebody typed. Each line takes its own direction, and nothing is drawn outside its box.
 * @param {Parameters<typeof Text>[0]} props Its children are strings, or links among strings.
 */
export function TypedText({ children, style, ...props }) {
  return (
    <Text style={[styles.typed, style]} {...props}>
      {[children].flat().map((part) => (typeof part === 'string' ? withoutPiles(part) : part))}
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
