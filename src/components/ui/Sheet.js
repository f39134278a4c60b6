import { View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space } from '../../utils/theme/tokens';
import { themedStyles, useTheme } from '../../utils/theme/useTheme';
import { FormScroll } from './FormScroll';
import { Heading } from './Heading';
import { IconButton } from './IconButton';
import { X } from './icons';
import { noteUncovered, useTapGuard } from './useTapGuard';
import { useTurn } from './useTurn';

/**
 * @typedef {object} SheetProps
 * @property {string} title
 * @property {boolean} isOpen
 * @property {() => void} onClose Asks for it to close.
 * @property {() => void} [onClosed] It has gone. Navigate only then.
 * @property {import('react').ReactNode} [footer]
 * @property {import('react').ReactNode} children
 */

/**
 * It waits while another is open. To lead from one question to the next, swap its content.
 * @param {SheetProps} props
 */
export function Sheet({ title, isOpen, onClose, onClosed, footer, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // The library takes 0 to mean its default.
  const duration = useTheme().motionMs || 1;
  const { isShown, endTurn } = useTurn(isOpen);
  const isMeant = useTapGuard(title, isShown);

  function handleClosed() {
    noteUncovered();
    endTurn();
    onClosed?.();
  }

  return (
    <Modal
      aria-label={title}
      isVisible={isShown}
      onBackdropPress={(/** @type {any} */ event = undefined) => isMeant(event) && onClose()}
      onBackButtonPress={onClose}
      onModalHide={handleClosed}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.55}
      avoidKeyboard
      style={[styles.modal, { paddingTop: top + space.xl }]}
    >
      <View style={[styles.sheet, { paddingBottom: bottom }]}>
        <View style={styles.header}>
          <Heading maxScale={1.5} style={styles.title}>
            {title}
          </Heading>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        <FormScroll key={title} contentStyle={styles.content}>
          {children}
        </FormScroll>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  content: { gap: space.xl, padding: space.lg, paddingTop: space.xs },
  footer: { gap: space.md, padding: space.lg, paddingTop: space.md },
}));
