import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../utils/theme/useTheme';

/** @param {{color?: import('../../utils/theme/tokens').ColorName, size?: 'small' | 'large'}} props */
export function Spinner({ color = 'primary', size }) {
  return <ActivityIndicator aria-label="Loading" color={useTheme().colors[color]} size={size} />;
}
