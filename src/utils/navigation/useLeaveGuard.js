import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useWarningOnClose } from '../device/tabs';

/**
 * Holds back any way of leaving the page while it has unsaved changes.
 * @param {boolean} isUnsaved
 * @returns Props for the sheet that asks.
 */
export function useLeaveGuard(isUnsaved) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const [isOpen, setIsOpen] = useState(false);
  const heldBack = useRef(
    /** @type {import('@react-navigation/native').NavigationAction | null} */ (null),
  );

  useWarningOnClose(isUnsaved);
  usePreventRemove(isUnsaved, ({ data }) => {
    heldBack.current = data.action;
    setIsOpen(true);
    // A tapped notification may have covered the page, and the question shows only in front.
    const routes = navigation.getState()?.routes ?? [];
    const above = routes.length - 1 - routes.findIndex((route) => route.key === key);
    if (above > 0) navigation.dispatch(StackActions.pop(above));
  });

  return {
    isOpen,
    onClose: () => setIsOpen(false),
    onDone: () => heldBack.current && navigation.dispatch(heldBack.current),
  };
}
