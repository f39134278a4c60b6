/** Downloads that can wait should wait for this. A phone has its code already. */
export const firstScreenShown = Promise.resolve();

/** Says that the first card has its photo, or that there will be no card. */
export function noteFirstScreen() {}
