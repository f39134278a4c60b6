import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../utils/theme/useTheme';

/**
 * Decoration. The control or text beside it carries the meaning.
 * @param {{glyph: import('./icons').Glyph, color?: import('../../utils/theme/tokens').ColorName, size?: number}} props
 */
function PlainIcon({ glyph: Glyph, color = 'text', size = 22 }) {
  return <Glyph aria-hidden color={useTheme().colors[color]} size={size} style={styles.icon} />;
}

export const Icon = memo(PlainIcon);

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
