import * as z from 'zod';
import { fieldErrors } from '../fieldErrors.js';

export { fieldErrors };

/** @param {string} value */
export const textLength = (value) => [...value.trim()].length;

// In a Unicode pattern a surrogate pair is one code point, so \p{Cs} finds only lone halves.
const UNSTORABLE = /[\0\p{Cs}]/u;

/**
 * Trimmed text in any script.
 * @param {{min?: number, max: number}} limit
 */
export const text = ({ min = 0, max }) =>
  z
    .string('Enter some text.')
    .trim()
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved.')
    .refine(
      (value) => textLength(value) >= min,
      min > 1 ? `Use at least ${min} characters.` : 'Enter some text.',
    )
    .refine(
      (value) => textLength(value) <= max,
      `Use at most ${max.toLocaleString('en')} characters.`,
    )
    .meta({ minLength: min, maxLength: max });

/**
 * @template {readonly string[]} Codes
 * @param {Codes} codes
 */
export const oneOf = (codes) => z.enum(codes, `Choose from: ${codes.join(', ')}.`);

/**
 * A multiple choice. Repeats are dropped.
 * @template {readonly string[]} Codes
 * @param {Codes} codes
 */
export const someOf = (codes) =>
  z.array(oneOf(codes), 'Send a list.').overwrite((chosen) => [...new Set(chosen)]);

/** @param {{min: number, max: number}} range */
export function wholeNumber({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

/**
 * @param {z.ZodType} schema
 * @param {unknown} values
 */
export const errorsOf = (schema, values) =>
  fieldErrors(schema.safeParse(values).error?.issues ?? []);
