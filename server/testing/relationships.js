const goIncognito = (member) => member.edit({ incognito: true });
const askOnlyForWomen = (member) =>
  member.ok('PUT', '/filters', { genders: ['woman'], twoWay: true });
const afterMatching = (then) => async (me, them) => {
  const matchId = await me.matchWith(them);
  await (await them.connect()).say(matchId, 'hello');
  await then(me, them, matchId);
  return matchId;
};

/**
 * `relation` is what I see of them, and is absent if they are hidden. `in` names my lists that hold
 * them. `hears` is what reaches my socket when they like me, write to me and unmatch.
 */
export const RELATIONSHIPS = {
  myself: { relation: 'self', isMe: true },
  stranger: { relation: 'none', in: ['/discover'], hears: ['like:new'] },
  'liked by me': {
    relation: 'liked',
    in: ['/likes/sent'],
    hears: ['match:new'],
    make: (me, them) => me.like(them),
  },
  incognito: { hears: ['like:new'], make: (_me, them) => goIncognito(them) },
  'incognito since I liked them': {
    hears: ['match:new'],
    make: (me, them) => me.like(them).then(() => goIncognito(them)),
  },
  'incognito who liked me': {
    relation: 'likesMe',
    in: ['/discover', '/likes/received'],
    make: (me, them) => goIncognito(them).then(() => them.like(me)),
  },
  'incognito who took their like back': {
    hears: ['like:new'],
    make: (me, them) =>
      goIncognito(them)
        .then(() => them.like(me))
        .then(() => them.pass(me)),
  },
  'incognito match': {
    relation: 'matched',
    in: ['/matches'],
    hears: ['message:new', 'match:ended'],
    make: afterMatching((_me, them) => goIncognito(them)),
  },
  'two-way, whose filters I am outside': {
    hears: ['like:new'],
    make: (_me, them) => askOnlyForWomen(them),
  },
  'two-way, whose filters I fit': {
    relation: 'none',
    in: ['/discover'],
    hears: ['like:new'],
    make: (me, them) => askOnlyForWomen(them).then(() => me.edit({ genders: ['woman'] })),
  },
  'two-way, who liked me': {
    relation: 'likesMe',
    in: ['/discover', '/likes/received'],
    make: (me, them) => askOnlyForWomen(them).then(() => them.like(me)),
  },
  'passed by me': { relation: 'none', in: ['/passes'], make: (me, them) => me.pass(them) },
  'blocked by me after liking me': { make: (me, them) => them.like(me).then(() => me.block(them)) },
  'blocked me after I liked them': { make: (me, them) => me.like(them).then(() => them.block(me)) },
  'match blocked by me': { make: afterMatching((me, them) => me.block(them)) },
  'match who blocked me': { make: afterMatching((me, them) => them.block(me)) },
  'unmatched by me': { make: afterMatching((me, _them, id) => me.ok('DELETE', `/matches/${id}`)) },
  'unmatched me': { make: afterMatching((_me, them, id) => them.ok('DELETE', `/matches/${id}`)) },
  deleted: { isGone: true, make: afterMatching((_me, them) => them.deleteAccount()) },
};
