/**
 * @param {{clock: () => Date}} services
 * @param {number} days
 */
export const daysAgo = ({ clock }, days) => new Date(clock().getTime() - days * 24 * 60 * 60_000);
