import { useEffect } from 'react';
import { useStore } from 'react-redux';
import { selectDiscover } from '../utils/api/discover';
import { preloadPhoto } from '../utils/device/photoCache';
import { selectAccessToken } from '../utils/state/account';

/** Asks for the first card's photo as soon as it is known, so that it travels while the card is drawn. */
export function useFirstPhoto() {
  const store = useStore();
  useEffect(() => {
    const stop = store.subscribe(ask);
    function ask() {
      const state = /** @type {import('../utils/store').State} */ (store.getState());
      const path = selectDiscover(state)?.[0]?.photos[0]?.thumbUrl;
      const accessToken = selectAccessToken(state);
      if (!path || !accessToken) return;
      stop();
      preloadPhoto(path, accessToken);
    }
    ask();
    return stop;
  }, [store]);
}
