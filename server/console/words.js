import { tidyName, tidyText } from '../../src/utils/rules/text.js';
import { h } from './dom.js';

const DATE = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' });
/** In minutes. */
const UNITS = Object.entries({ year: 525_600, month: 43_200, day: 1440, hour: 60, minute: 1 });

/**
 * @param {number} count
 * @param {string} noun
 */
export const some = (count, noun) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

/** @param {string} instant */
export const when = (instant) => h('time', { dateTime: instant }, DATE.format(new Date(instant)));

/**
 * @param {string} from
 * @param {string} [to] Now by default.
 */
export function span(from, to) {
  const minutes = ((to ? Date.parse(to) : Date.now()) - Date.parse(from)) / 60_000;
  const unit = UNITS.find(([, length]) => minutes >= length);
  return unit ? some(Math.floor(minutes / unit[1]), unit[0]) : 'under a minute';
}

/**
 * Typed words inside a line of ours, which they cannot reorder.
 * @param {string} text
 */
export const inline = (text) => h('bdi', '', tidyName(text));

/** @param {string | null} name */
export const nameOf = (name) => (name === null ? 'Name not shown' : inline(name));

/** @param {string} text */
export const typed = (text) => h('p', 'typed', tidyText(text));
