import * as z from 'zod';
import { ageOn, utcDate } from '../age.js';
import { LIMITS } from '../limits.js';
import { ACE_IDENTITIES, INTENTS, ROMANTIC_IDENTITIES, SEX_ATTITUDES } from '../vocabulary.js';
import { oneOf, someOf, text } from './fields.js';

/** @param {number} max */
function coordinate(max) {
  const message = `Send a number from -${max} to ${max}.`;
  return z.number(message).min(-max, message).max(max, message);
}

export const location = z
  .object(
    {
      lat: coordinate(90),
      lng: coordinate(180),
      cityId: z.string('Send the id of a city.').max(20, 'Send the id of a city.'),
      city: text(LIMITS.cityQuery),
    },
    'Share your location or choose a city.',
  )
  .partial()
  .refine(
    (given) => ['lat,lng', 'cityId', 'city'].includes(Object.keys(given).sort().join()),
    'Send lat and lng, or a cityId, or a city.',
  )
  .meta({ id: 'Location', description: 'Either `lat` and `lng`, or `cityId`, or `city`.' });

const displayName = text(LIMITS.displayName)
  .refine((name) => !/\p{Cc}/u.test(name), 'Keep your name to one line of text.')
  .refine((name) => /[\p{L}\p{N}\p{S}\p{P}]/u.test(name), 'Use a name that people can see.');

/** @param {() => Date} clock */
const birthDate = (clock) =>
  z.iso
    .date({ error: 'Enter a real date of birth.', abort: true })
    .refine((date) => date <= utcDate(clock()), 'This date is in the future.')
    .refine((date) => ageOn(date, clock()) >= LIMITS.age.min, 'You must be 18 or older.')
    .refine((date) => ageOn(date, clock()) <= LIMITS.age.max, 'Check the year of your birth.');

const photoIds = z
  .array(z.uuid('This is not one of your photos.'), 'Add at least one photo.')
  .min(LIMITS.photos.min, 'Add at least one photo.')
  .max(LIMITS.photos.max, `Use at most ${LIMITS.photos.max} photos.`)
  .refine((ids) => new Set(ids).size === ids.length, 'Use each photo once.');

/**
 * Everything a member enters to make a profile.
 * @param {() => Date} clock
 */
export const profileInput = (clock) =>
  z.object({
    displayName,
    birthDate: birthDate(clock),
    intent: oneOf(INTENTS),
    aceIdentities: someOf(ACE_IDENTITIES).min(1, 'Choose at least one.'),
    aceOther: text(LIMITS.aceOther).nullish(),
    romanticIdentities: someOf(ROMANTIC_IDENTITIES).optional(),
    sexAttitudes: someOf(SEX_ATTITUDES).optional(),
    bio: text(LIMITS.bio).optional(),
    incognito: z.boolean('Send true or false.').optional(),
    photoIds,
    location,
  });

/** @typedef {z.infer<ReturnType<typeof profileInput>>} ProfileInput */
/** @typedef {z.infer<typeof location>} LocationInput */
