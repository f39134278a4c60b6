// A phone runs one copy of the app. The web twin deals with several tabs.
import pLimit from 'p-limit';

/** @type {<T>(task: () => Promise<T>) => Promise<T>} */
export const withAccountLock = pLimit(1);

/** @type {(prefix: string, onChange: (key: string) => void) => () => void} */
export const watchOtherTabs = () => () => {};

/** @type {(isUnsaved: boolean) => void} */
export const useWarningOnClose = () => {};
