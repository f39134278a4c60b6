/**
 * The questions that a profile can answer, by code. A code is stored, so it never changes.
 * @type {Record<string, string>}
 */
export const PROMPTS = {
  'good-day': 'A good day together looks like',
  closeness: 'I feel close to someone when',
  'hoping-to-find': 'I am hoping to find',
  'talk-for-hours': 'I could talk for hours about',
  'show-care': 'I show that I care by',
  'first-meeting': 'A first meeting I would enjoy',
  cake: 'The best cake, and I will defend this',
  'small-joy': 'A small thing that makes my week',
  'side-by-side': 'Side by side in silence, we could be',
  partnership: 'To me, a partnership means',
  'good-friend': 'As a friend, you can count on me to',
  comfort: 'My comfort book, show or game',
  learning: 'Lately I have been learning',
  home: 'The home I daydream about',
  'wish-people-knew': 'What I wish people knew about being ace',
  'found-the-word': 'When I first found a word for myself',
  boundary: 'A boundary that I am glad I have',
  recharge: 'I recharge by',
  adventure: 'Come along with me to',
  'ask-me': 'Ask me about the time',
};
