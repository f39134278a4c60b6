import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * A browser's history keeps the addresses of pages that have gone, such as onboarding's after
 * Finish. Back passes over them.
 * @param {import('@react-navigation/native').NavigationContainerRefWithCurrent<any>} container
 * @param {any} config
 */
export function useLiveHistory(container, config) {
  useEffect(() => {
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
  }, [config, container]);
}
