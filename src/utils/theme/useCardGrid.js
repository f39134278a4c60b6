import { useWindowDimensions } from 'react-native';
import { PAGE_WIDTH } from './tokens';
import { useIsWide } from './useIsWide';

const THREE_COLUMNS_FROM = 1200;

/** How a list of cards fills the window: its columns, and the `maxWidth` of its Screen. */
export function useCardGrid() {
  const { width } = useWindowDimensions();
  return useIsWide()
    ? { columns: width < THREE_COLUMNS_FROM ? 2 : 3, maxWidth: PAGE_WIDTH }
    : { columns: 1, maxWidth: undefined };
}
