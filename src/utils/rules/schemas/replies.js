// What the server may say. It strips every key that is not listed here.
import * as z from 'zod';
import { DISTANCE_BANDS } from '../distance.js';
import { ACE_IDENTITIES, INTENTS, ROMANTIC_IDENTITIES, SEX_ATTITUDES } from '../vocabulary.js';

const instant = z.string().meta({ format: 'date-time' });

export const photo = z
  .object({ id: z.string(), url: z.string(), thumbUrl: z.string() })
  .meta({ id: 'Photo' });

const selfDescription = {
  displayName: z.string(),
  bio: z.string(),
  intent: z.enum(INTENTS),
  aceIdentities: z.array(z.enum(ACE_IDENTITIES)),
  aceOther: z.string().nullable(),
  romanticIdentities: z.array(z.enum(ROMANTIC_IDENTITIES)),
  sexAttitudes: z.array(z.enum(SEX_ATTITUDES)),
  photos: z.array(photo),
};

export const publicProfile = z
  .object({
    id: z.string(),
    ...selfDescription,
    age: z.int(),
    distanceBand: z.enum(DISTANCE_BANDS).nullable(),
    relation: z.enum(['none', 'liked', 'likesMe', 'matched', 'self']),
  })
  .meta({ id: 'PublicProfile' });

const user = z.object({ id: z.string(), status: z.literal('active') });

const ownProfile = z.object({
  ...selfDescription,
  birthDate: z.string().meta({ format: 'date' }),
  incognito: z.boolean(),
  location: z.object({
    source: z.enum(['device', 'city']),
    city: z.string().nullable(),
    updatedAt: instant,
  }),
});

export const me = z.object({ user, profile: ownProfile.nullable() }).meta({ id: 'Me' });

export const tokens = z
  .object({
    accessToken: z.string(),
    expiresIn: z.int().meta({ description: 'Seconds until the access token expires.' }),
    refreshToken: z.string(),
    user,
    hasProfile: z.boolean(),
  })
  .meta({ id: 'Tokens' });

export const city = z
  .object({ id: z.string(), name: z.string(), region: z.string(), country: z.string() })
  .meta({ id: 'City' });

export const message = z
  .object({
    id: z.string(),
    matchId: z.string(),
    senderId: z.string(),
    text: z.string(),
    sentAt: instant,
    seq: z.int(),
  })
  .meta({ id: 'Message' });

export const match = z
  .object({
    id: z.string(),
    profile: publicProfile,
    createdAt: instant,
    lastMessage: message.nullable(),
    unreadCount: z.int(),
  })
  .meta({ id: 'Match' });

const nextCursor = z.string().nullable();
export const profilePage = z.object({ items: z.array(publicProfile), nextCursor });
export const matchPage = z.object({ items: z.array(match), nextCursor, unreadTotal: z.int() });
export const messagePage = z.object({ items: z.array(message), hasMore: z.boolean() });

export const failure = z
  .object({
    error: z.enum([
      'unauthorized',
      'not_found',
      'too_large',
      'invalid',
      'rate_limited',
      'unavailable',
      'internal',
    ]),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    candidates: z.array(city).optional(),
  })
  .meta({ id: 'Failure' });

/** @typedef {z.infer<typeof photo>} Photo */
/** @typedef {z.infer<typeof publicProfile>} PublicProfile */
/** @typedef {z.infer<typeof ownProfile>} OwnProfile */
/** @typedef {z.infer<typeof me>} Me */
/** @typedef {z.infer<typeof tokens>} Tokens */
/** @typedef {z.infer<typeof city>} City */
/** @typedef {z.infer<typeof message>} Message */
/** @typedef {z.infer<typeof match>} Match */
/** @typedef {z.infer<typeof profilePage>} ProfilePage */
/** @typedef {z.infer<typeof matchPage>} MatchPage */
/** @typedef {z.infer<typeof messagePage>} MessagePage */
/** @typedef {z.infer<typeof failure>} Failure */
