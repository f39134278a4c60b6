export const INTENTS = /** @type {const} */ (['romance', 'friendship', 'both']);

export const ACE_IDENTITIES = /** @type {const} */ ([
  'asexual',
  'demisexual',
  'fraysexual',
  'graysexual',
  'myrsexual',
  'lithosexual',
  'requissexual',
  'other',
]);

export const ROMANTIC_IDENTITIES = /** @type {const} */ ([
  'romantic',
  'aromantic',
  'aroflux',
  'aro-spike',
  'autoromantic',
  'recipromantic',
  'other',
]);

export const SEX_ATTITUDES = /** @type {const} */ ([
  'averse',
  'favorable',
  'indifferent',
  'repulsed',
  'ambivalent',
]);

/** The lists that a profile fills in and a filter can narrow. */
export const IDENTITY_GROUPS = /** @type {const} */ ([
  'aceIdentities',
  'romanticIdentities',
  'sexAttitudes',
]);

/** @typedef {(typeof INTENTS)[number]} Intent */
/** @typedef {(typeof ACE_IDENTITIES)[number]} AceIdentity */
/** @typedef {(typeof ROMANTIC_IDENTITIES)[number]} RomanticIdentity */
/** @typedef {(typeof SEX_ATTITUDES)[number]} SexAttitude */
/** @typedef {(typeof IDENTITY_GROUPS)[number]} IdentityGroup */
