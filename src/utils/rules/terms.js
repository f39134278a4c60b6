// The words of each identity group, in the order shown. Rare terms wait behind "More".
// The schema numbers a group's terms in this order, so adding or moving one takes a migration.

/**
 * @typedef {object} Term
 * @property {string} label Reads well alone, on a chip.
 * @property {string} meaning One line.
 * @property {boolean} [isRare]
 * @property {readonly string[]} [admits] Other codes that pass a filter on this one.
 */

/**
 * @param {string} label
 * @param {string} meaning
 * @returns {Term}
 */
const common = (label, meaning) => ({ label, meaning });
/** @type {typeof common} */
const rare = (label, meaning) => ({ label, meaning, isRare: true });

export const INTENT_TERMS = {
  romance: common('Romance', 'A partner, in whatever form suits you both.'),
  friendship: common('Friendship', 'Good company that needs no explaining.'),
  both: common('Romance or friendship', 'Open to either, and to what lies between.'),
};

export const GENDER_TERMS = {
  woman: common('Woman', 'Trans women are women.'),
  man: common('Man', 'Trans men are men.'),
  nonbinary: common('Nonbinary', 'Not only, or not at all, a woman or a man.'),
};

export const ACE_TERMS = {
  asexual: common('Asexual', 'Feels little or no sexual attraction.'),
  demisexual: common('Demisexual', 'May feel sexual attraction once a close bond has formed.'),
  graysexual: common('Graysexual', 'Feels sexual attraction rarely, faintly or only at times.'),
  questioning: common('Still figuring it out', 'Questioning, and in no hurry for a label.'),
  aceflux: rare('Aceflux', 'Moves along the asexual spectrum over time.'),
  aegosexual: rare('Aegosexual', 'May enjoy the idea of sex, without wanting a part in it.'),
  cupiosexual: rare('Cupiosexual', 'Feels no sexual attraction, yet may want a sexual bond.'),
  fraysexual: rare('Fraysexual', 'May feel sexual attraction that fades as a bond grows.'),
  myrsexual: rare('Myrsexual', 'Holds several ace identities, at once or in turn.'),
  lithosexual: rare('Lithosexual', 'May feel sexual attraction without wanting it returned.'),
  requissexual: rare(
    'Requissexual',
    'Feels limited sexual attraction, tied to emotional exhaustion.',
  ),
  other: common('Other ace identity', 'Somewhere else on the spectrum.'),
};

export const ROMANTIC_TERMS = {
  romantic: {
    ...common('Romantic', 'Feels romantic attraction.'),
    admits: ['heteroromantic', 'homoromantic', 'biromantic', 'panromantic'],
  },
  aromantic: common('Aromantic', 'Feels little or no romantic attraction.'),
  heteroromantic: common('Heteroromantic', 'Feels romantic attraction to another gender.'),
  homoromantic: common('Homoromantic', 'Feels romantic attraction to the same gender.'),
  biromantic: common('Biromantic', 'Feels romantic attraction to more than one gender.'),
  questioning: common('Still figuring out romance', 'Questioning, and in no hurry for a label.'),
  panromantic: rare('Panromantic', 'Feels romantic attraction whatever the gender.'),
  demiromantic: rare('Demiromantic', 'May feel romantic attraction once a close bond has formed.'),
  grayromantic: rare('Grayromantic', 'Feels romantic attraction rarely, faintly or only at times.'),
  aroflux: rare('Aroflux', 'Moves along the aromantic spectrum over time.'),
  'aro-spike': rare('Aro-spike', 'Mostly aromantic, with short, strong spells of attraction.'),
  autoromantic: rare('Autoromantic', 'Feels romantic attraction towards themselves.'),
  recipromantic: rare('Recipromantic', 'May feel romantic attraction once someone feels it first.'),
  other: rare('Other romantic identity', 'Something that these words do not cover.'),
};

export const ATTITUDE_TERMS = {
  averse: common('Sex-averse', 'Does not want to take part in sex.'),
  favorable: common('Sex-favorable', 'May enjoy sex, with or without attraction.'),
  indifferent: common('Sex-indifferent', 'Has no strong feelings about sex either way.'),
  repulsed: common('Sex-repulsed', 'Finds the idea of sex off-putting or upsetting.'),
  ambivalent: common('Sex-ambivalent', 'Has mixed or changing feelings about sex.'),
};

export const OPEN_TO_TERMS = {
  queerplatonic: common('Queerplatonic partner', 'A committed bond that need not be romantic.'),
  'long-distance': common('Long distance', 'Being close while living far apart.'),
  monogamy: common('Monogamy', 'One partner at a time.'),
  polyamory: common('Polyamory', 'More than one partner, with everyone’s consent.'),
  children: common('Having children', 'Raising children, one day or already.'),
};

export const TOUCH_TERMS = {
  'hand-holding': common('Holding hands', 'Enjoys holding hands.'),
  hugs: common('Hugs', 'Enjoys a hug.'),
  cuddling: common('Cuddling', 'Enjoys being close for a while.'),
  kissing: common('Kissing', 'Enjoys kissing.'),
  'little-touch': common('Little or no touch', 'Prefers to show affection in other ways.'),
};
