import moment from 'moment';

/** @param {string | number} instant */
export const clockTime = (instant) => moment(instant).format('LT');

/** @param {string | number} instant */
export const dayLabel = (instant) =>
  moment(instant).calendar({
    sameDay: '[Today]',
    nextDay: 'LL',
    nextWeek: 'LL',
    lastDay: '[Yesterday]',
    lastWeek: 'dddd',
    sameElse: 'LL',
  });

/**
 * As short as a list row needs: a time today, then a day, then a date.
 * @param {string} instant
 */
export const briefTime = (instant) =>
  moment(instant).calendar({
    sameDay: 'LT',
    nextDay: 'LT',
    nextWeek: 'll',
    lastDay: '[Yesterday]',
    lastWeek: 'ddd',
    sameElse: 'll',
  });

/**
 * @param {string | number} a
 * @param {string | number} b
 */
export const isSameDay = (a, b) => new Date(a).toDateString() === new Date(b).toDateString();
