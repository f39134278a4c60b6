import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';
import { IconButton } from '../../components/ui/IconButton';
import { ArrowUp } from '../../components/ui/icons';
import { Problem } from '../../components/ui/Problem';
import { typeStyle } from '../../components/ui/Text';
import { draftKept } from '../../utils/chat/conversations';
import { sendMessage } from '../../utils/chat/outbox';
import { messageText } from '../../utils/rules/schemas/chat';
import { useAppDispatch } from '../../utils/state/hooks';
import { noticeShown } from '../../utils/state/notices';
import { TOUCH_TARGET, space } from '../../utils/theme/tokens';
import { themedStyles, useTheme } from '../../utils/theme/useTheme';

const IME_KEY_CODE = 229;

/**
 * Holds its own text, so that typing redraws nothing else.
 * @param {{matchId: string, draft: string}} props
 */
export function Composer({ matchId, draft }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(draft);
  const { data: sendable, error } = messageText.safeParse(text);

  const keepDraft = useEffectEvent(() => dispatch(draftKept({ matchId, text })));
  useEffect(() => () => void keepDraft(), []);

  function send() {
    if (!sendable) return;
    setText('');
    dispatch(sendMessage(matchId, sendable)).catch(() => {
      setText((typedSince) => text + typedSince);
      dispatch(
        noticeShown('Your message was not sent, because this device is out of storage.', {
          kind: 'problem',
        }),
      );
    });
  }

  /**
   * In a browser Enter sends and Shift+Enter starts a line, unless Enter is confirming an IME's word.
   * @param {any} event
   */
  function sendOnEnter(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY_CODE) return;
    event.preventDefault();
    send();
  }

  return (
    <>
      <Problem message={text.trim() ? error?.issues[0].message : undefined} />
      <View style={styles.row}>
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.muted}
          value={text}
          onChangeText={setText}
          onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
          style={styles.input}
        />
        <IconButton isFilled icon={ArrowUp} label="Send" disabled={!sendable} onPress={send} />
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    ...typeStyle('body'),
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 3 * TOUCH_TARGET,
    paddingHorizontal: space.lg,
    paddingTop: space.md - 1,
    paddingBottom: space.md - 1,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    // Phones grow the box with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
