/**
 * Props that let a list be refreshed by pulling it down.
 * @param {() => void} onRefresh
 * @param {boolean} refreshing
 * @returns {{listProps: object, showSpinner: boolean}} `showSpinner` is for when the list draws none itself.
 */
export const usePullToRefresh = (onRefresh, refreshing) => ({
  listProps: { onRefresh, refreshing },
  showSpinner: false,
});
