import { useWindowDimensions } from 'react-native';
import { WIDE_FROM } from './tokens';

/** Whether the window has room for the side rail, a grid of cards, and Chats beside a chat. */
export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;
