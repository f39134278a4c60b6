import * as z from 'zod';
import { DEFAULT_FILTERS, ORDERS } from '../filters.js';
import { byGroup } from '../identities.js';
import { INTENTS } from '../intent.js';
import { LIMITS } from '../limits.js';
import { oneOf, someOf, wholeNumber } from './fields.js';

const fields = {
  intents: someOf(INTENTS),
  ...byGroup(({ terms }) => someOf(Object.keys(terms))),
  ageMin: wholeNumber(LIMITS.ageFilter),
  ageMax: wholeNumber(LIMITS.ageFilter),
  maxDistanceKm: wholeNumber(LIMITS.distanceKm).nullable(),
  twoWay: z.boolean('Send true or false.'),
  order: oneOf(ORDERS),
};

export const filters = z.object(fields).meta({ id: 'Filters' });

/** What a client may send. A field with no default here keeps its saved value when left out. */
export const filterChanges = z
  .object({
    intents: fields.intents.default([]),
    ...byGroup(({ isClearedIfLeftOut }, name) =>
      isClearedIfLeftOut ? fields[name].default([]) : fields[name].optional(),
    ),
    ageMin: fields.ageMin.default(DEFAULT_FILTERS.ageMin),
    ageMax: fields.ageMax.default(DEFAULT_FILTERS.ageMax),
    maxDistanceKm: fields.maxDistanceKm.default(null),
    twoWay: fields.twoWay.optional(),
    order: fields.order.optional(),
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
  });

/** @typedef {z.infer<typeof filters>} Filters */
/** @typedef {z.infer<typeof filterChanges>} FilterChanges */
