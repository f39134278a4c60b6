// What App.js supplies, so that components need no store.
import { createContext, useContext } from 'react';

export const OnlineContext = createContext(true);
export const useOnline = () => useContext(OnlineContext);

/** The access token that photo requests carry. */
export const PhotoTokenContext = createContext(/** @type {string | undefined} */ (undefined));
