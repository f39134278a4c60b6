import { Platform, StyleSheet, Text } from 'react-native';
import { TypedText } from '../../components/ui/TypedText';
import { COLUMN_WIDTH } from '../../utils/theme/tokens';

/** @param {{text: string, onPress: () => void}} props */
function Link({ text, onPress }) {
  // With an `href`, a browser would offer ways to open it that skip our question.
  const enterKey = Platform.OS === 'web' && {
    /** @param {KeyboardEvent} event Only a fresh press: the one that closes the sheet may end here. */
    onKeyDown(event) {
      if (event.key !== 'Enter' || event.repeat) return;
      // Or it would go on to press whatever the sheet focuses.
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Text role="link" onPress={onPress} style={styles.link} {...enterKey}>
      {text}
    </Text>
  );
}

/** @param {{parts: import('../../utils/chat/links').Part[], color: 'text' | 'onPrimary', onLink: (url: URL) => void}} props */
export function MessageText({ parts, color, onLink }) {
  return (
    <TypedText selectable color={color} style={styles.text}>
      {parts.map(({ text, url }, index) =>
        url ? <Link key={index} text={text} onPress={() => onLink(url)} /> : text,
      )}
    </TypedText>
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: COLUMN_WIDTH },
  link: { textDecorationLine: 'underline' },
});
