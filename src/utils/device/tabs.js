// A phone runs one copy of the app. The web twin deals with several tabs.
import { takeTurns } from './takeTurns';

export const withAccountLock = takeTurns();

/** @type {(key: string, onChange: () => void) => () => void} */
export const watchOtherTabs = () => () => {};

/** @type {(isUnsaved: boolean) => void} */
export const useWarningOnClose = () => {};
