// Each identity group is repeated as bits, which an index holds in a fifth of the room and a search
// tests several times as fast. features/discover/termBits.js numbers them the same way.
const TERMS = {
  genders: 'woman man nonbinary',
  ace_identities: `asexual demisexual graysexual questioning aceflux aegosexual cupiosexual
    fraysexual myrsexual lithosexual requissexual other`,
  romantic_identities: `romantic aromantic heteroromantic homoromantic biromantic questioning
    panromantic demiromantic grayromantic aroflux aro-spike autoromantic recipromantic other`,
  sex_attitudes: 'averse favorable indifferent repulsed ambivalent',
  open_to: 'queerplatonic long-distance monogamy polyamory children',
  touch: 'hand-holding hugs cuddling kissing little-touch',
};

const additions = Object.entries(TERMS).map(([group, terms]) => {
  const bits = terms
    .split(/\s+/)
    .map((code, index) => `('${code}' = any(${group}))::int * ${2 << index}`);
  return `add ${group}_bits integer not null generated always as (1 + ${bits.join(' + ')}) stored`;
});
const BITS = Object.keys(TERMS).map((group) => `${group}_bits`);

export const STATEMENTS = [
  `drop index profiles_by_activity, profiles_by_place`,
  `alter table profiles ${additions.join(', ')}`,
  // With these, a search never reads the table, and turns most members away without building a row.
  `create index profiles_by_activity on profiles (last_active_at, join_number, lng, lat, ${BITS}, birth_date)
    include (user_id, intent)`,
  `create index profiles_by_place on profiles ((floor(lat * 4)::int), lng, ${BITS}, birth_date)
    include (join_number, last_active_at, lat, user_id, intent)`,
  // It tells how far back in time a given number of members reaches.
  `create index profiles_marks on profiles (last_active_at) where join_number % 64 = 0`,
];
