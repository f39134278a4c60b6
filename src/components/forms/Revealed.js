import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../utils/theme/tokens';
import { useReveal } from '../ui/FormScroll';

/**
 * A part of a form that scrolls into view whenever `cue` becomes something truthy.
 * @param {{cue: unknown, children: import('react').ReactNode}} props
 */
export function Revealed({ cue, children }) {
  const reveal = useReveal();
  const box = useRef(/** @type {View | null} */ (null));
  useEffect(() => {
    if (cue) reveal(box.current);
  }, [cue, reveal]);

  return (
    <View ref={box} collapsable={false} style={styles.box}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ box: { gap: space.md } });
