/**
 * The questions that a profile can answer, by code, in the order offered. Each is the start of a
 * sentence, and suits a friend as well as a partner. A code is stored, so it never changes.
 * @type {Record<string, string>}
 */
export const PROMPTS = {
  'hoping-to-find': 'I am hoping to find',
  'good-day': 'A good day together looks like',
  'talk-for-hours': 'I could talk for hours about',
  closeness: 'I feel close to someone when',
  'show-care': 'I show that I care by',
  cake: 'The best cake, and I will defend this, is',
  'side-by-side': 'In comfortable silence, we could be',
  'small-joy': 'A small thing that makes my week is',
  'first-meeting': 'A first meeting I would enjoy is',
  'good-friend': 'As a friend, you can count on me to',
  partnership: 'To me, a partnership means',
  comfort: 'My comfort book, show or game is',
  learning: 'Lately I have been learning',
  adventure: 'Come along with me to',
  home: 'The home I daydream about has',
  recharge: 'I recharge by',
  'wish-people-knew': 'About being ace, I wish people knew',
  'found-the-word': 'When I first found a word for myself',
  boundary: 'A boundary that I am glad to have is',
  'ask-me': 'Ask me about the time',
};

/** The one that onboarding suggests. */
export const FIRST_PROMPT = 'hoping-to-find';
