/** @import { AceIdentity, IdentityGroup, Intent, RomanticIdentity, SexAttitude } from '../rules/vocabulary' */

/** @typedef {{label: string, meaning: string}} Term */

/** @type {Record<Intent, Term>} */
export const INTENT_TERMS = {
  romance: { label: 'Romance', meaning: 'A partner, in whatever form suits you both.' },
  friendship: { label: 'Friendship', meaning: 'Good company that needs no explaining.' },
  both: { label: 'Romance or friendship', meaning: 'Open to either, and to what lies between.' },
};

/** @type {Record<AceIdentity, Term>} */
const ACE_TERMS = {
  asexual: { label: 'Asexual', meaning: 'Feels little or no sexual attraction.' },
  demisexual: {
    label: 'Demisexual',
    meaning: 'May feel sexual attraction once a close bond has formed.',
  },
  fraysexual: {
    label: 'Fraysexual',
    meaning: 'May feel sexual attraction that fades as a bond grows.',
  },
  graysexual: {
    label: 'Graysexual',
    meaning: 'Feels sexual attraction rarely, faintly or only at times.',
  },
  myrsexual: { label: 'Myrsexual', meaning: 'Holds several ace identities, at once or in turn.' },
  lithosexual: {
    label: 'Lithosexual',
    meaning: 'May feel sexual attraction without wanting it returned.',
  },
  requissexual: {
    label: 'Requissexual',
    meaning: 'Feels limited sexual attraction, tied to emotional exhaustion.',
  },
  other: {
    label: 'Other ace identity',
    meaning: 'Somewhere else on the spectrum, or still finding out.',
  },
};

/** @type {Record<RomanticIdentity, Term>} */
const ROMANTIC_TERMS = {
  romantic: { label: 'Romantic', meaning: 'Feels romantic attraction.' },
  aromantic: { label: 'Aromantic', meaning: 'Feels little or no romantic attraction.' },
  aroflux: { label: 'Aroflux', meaning: 'Moves along the aromantic spectrum over time.' },
  'aro-spike': {
    label: 'Aro-spike',
    meaning: 'Mostly aromantic, with short, strong spells of attraction.',
  },
  autoromantic: { label: 'Autoromantic', meaning: 'Feels romantic attraction towards themselves.' },
  recipromantic: {
    label: 'Recipromantic',
    meaning: 'May feel romantic attraction once someone feels it first.',
  },
  other: { label: 'Other romantic identity', meaning: 'Something else, or still finding out.' },
};

/** @type {Record<SexAttitude, Term>} */
const ATTITUDE_TERMS = {
  averse: { label: 'Sex-averse', meaning: 'Does not want to take part in sex.' },
  favorable: { label: 'Sex-favorable', meaning: 'May enjoy sex, with or without attraction.' },
  indifferent: {
    label: 'Sex-indifferent',
    meaning: 'Has no strong feelings about sex either way.',
  },
  repulsed: { label: 'Sex-repulsed', meaning: 'Finds the idea of sex off-putting or upsetting.' },
  ambivalent: { label: 'Sex-ambivalent', meaning: 'Has mixed or changing feelings about sex.' },
};

/** @type {Record<IdentityGroup, {title: string, terms: Record<string, Term>}>} */
export const GROUP_TERMS = {
  aceIdentities: { title: 'Ace identity', terms: ACE_TERMS },
  romanticIdentities: { title: 'Romantic identity', terms: ROMANTIC_TERMS },
  sexAttitudes: { title: 'Attitude to sex', terms: ATTITUDE_TERMS },
};
