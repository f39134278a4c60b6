import {
  getPathFromState,
  getStateFromPath,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * A browser's history keeps the addresses of pages that have gone, such as onboarding's after
 * Finish. Back passes over them.
 * @param {{enabled?: boolean, config?: any}} linking
 * @returns The ref for the NavigationContainer.
 */
export function useLiveHistory({ enabled, config }) {
  const container = useNavigationContainerRef();
  useEffect(() => {
    if (!enabled) return undefined;
    function skipIfDead() {
      const shown = container.getRootState();
      const asked = getStateFromPath(location.pathname, config)?.routes ?? [];
      if (!shown || asked.every(({ name }) => shown.routeNames.includes(name))) return;
      // The first entry has nothing behind it, so the member may stay on this one.
      history.replaceState(history.state, '', getPathFromState(shown, config));
      history.back();
    }
    // Later, since the navigator also goes back by itself, and then corrects the address.
    const onMoved = () => setTimeout(skipIfDead);
    window.addEventListener('popstate', onMoved);
    return () => window.removeEventListener('popstate', onMoved);
  }, [config, container, enabled]);
  return container;
}
