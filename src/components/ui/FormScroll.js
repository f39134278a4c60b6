import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView } from 'react-native';
import { space } from '../../utils/theme/tokens';
import { useTheme } from '../../utils/theme/useTheme';

/** @typedef {(view: import('react-native').View | null) => void} Reveal */

const RevealContext = createContext(/** @type {Reveal} */ (() => {}));

/** Scrolls a view to the top, so that what follows it shows above the keyboard. */
export const useReveal = () => useContext(RevealContext);

/**
 * Scrolls by touch or keyboard, and lets a tap reach a button while the keyboard is open.
 * @param {{contentStyle: import('./Touchable').TouchableProps['style'], children: import('react').ReactNode}} props
 */
export function FormScroll({ contentStyle, children }) {
  const scroller = useRef(/** @type {any} */ (null));
  const animated = useTheme().motionMs > 0;

  /** @type {Reveal} */
  const reveal = useCallback(
    (view) =>
      view?.measureLayout(scroller.current.getInnerViewRef(), (_x, y) =>
        scroller.current?.scrollTo({ y: y - space.sm, animated }),
      ),
    [animated],
  );

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
