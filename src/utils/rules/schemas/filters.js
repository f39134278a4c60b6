import * as z from 'zod';
import { LIMITS } from '../limits.js';
import { ACE_IDENTITIES, INTENTS, ROMANTIC_IDENTITIES, SEX_ATTITUDES } from '../vocabulary.js';
import { someOf, wholeNumber } from './fields.js';

export const filters = z
  .object({
    intents: someOf(INTENTS).default([]),
    aceIdentities: someOf(ACE_IDENTITIES).default([]),
    romanticIdentities: someOf(ROMANTIC_IDENTITIES).default([]),
    sexAttitudes: someOf(SEX_ATTITUDES).default([]),
    ageMin: wholeNumber(LIMITS.ageFilter).default(LIMITS.ageFilter.min),
    ageMax: wholeNumber(LIMITS.ageFilter).default(LIMITS.ageFilter.max),
    maxDistanceKm: wholeNumber(LIMITS.distanceKm).nullable().default(null),
  })
  .superRefine(({ ageMin, ageMax }, context) => {
    if (ageMin <= ageMax) return;
    context.addIssue({
      code: 'custom',
      path: ['ageMin'],
      message: 'This is above the oldest age.',
    });
    context.addIssue({
      code: 'custom',
      path: ['ageMax'],
      message: 'This is below the youngest age.',
    });
  })
  .meta({ id: 'Filters' });

/** @typedef {z.infer<typeof filters>} Filters */

export const DEFAULT_FILTERS = filters.parse({});

/**
 * How many filters narrow the list. The age range counts as one.
 * @param {Filters} chosen
 */
export const countActiveFilters = (chosen) =>
  [
    chosen.intents.length > 0,
    chosen.aceIdentities.length > 0,
    chosen.romanticIdentities.length > 0,
    chosen.sexAttitudes.length > 0,
    chosen.ageMin > DEFAULT_FILTERS.ageMin || chosen.ageMax < DEFAULT_FILTERS.ageMax,
    chosen.maxDistanceKm !== null,
  ].filter(Boolean).length;
