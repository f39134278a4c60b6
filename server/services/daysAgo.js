import { DAY_MS } from '../../src/utils/rules/durations.js';

/**
 * @param {{clock: () => Date}} services
 * @param {number} days
 */
export const daysAgo = ({ clock }, days) => new Date(clock().getTime() - days * DAY_MS);
