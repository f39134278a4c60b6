// A phone has no history but the navigator's own. The web twin deals with a browser's.

/** @type {(container: import('@react-navigation/native').NavigationContainerRefWithCurrent<any>, config: any) => void} */
export const useLiveHistory = () => {};
