// What the demo's samples say about themselves.

export const NAMES =
  'Alder Ash Aspen Bay Birch Briar Brook Cedar Clover Cove Dune Ember Fen Fern Flint Glen Hazel Heath Indigo Ivy Juniper Lark Linden Maple Moss Olive Pike Rain Reed River Robin Rowan Sage Sky Sorrel Tansy Vale Willow Wren Yarrow'.split(
    ' ',
  );

export const BIOS = [
  'Librarian by day, allotment keeper by evening. I bake far too much and need help eating it.',
  'New in town and still getting lost on purpose. Happiest on a slow train with a flask of tea.',
  'I fix bicycles, sing alto badly and lose at board games with good grace.',
  'Night-shift nurse, so my mornings are free. Cold swims, warm soup, old films.',
  'Quiet at first, then you will hear all about moths.',
  'I draw strangers’ dogs in cafés. Looking for someone to share the table.',
  'Maths teacher with two cats and one very large puzzle.',
  'I only found the word last year, and I am enjoying the view from here.',
];

/** @type {Record<string, string[]>} By the code of their prompt. */
export const ANSWERS = {
  'good-day': [
    'A market, a long walk, and reading at opposite ends of the sofa.',
    'Catching the first bus to wherever it ends.',
  ],
  closeness: ['We can be quiet and neither of us minds.', 'They remember how I take my tea.'],
  'hoping-to-find': ['My emergency contact.', 'Someone to grow old next door to.'],
  'talk-for-hours': ['Octopuses, and why they would run things better.', 'Maps that are wrong.'],
  'show-care': ['Turning up with soup and not staying too long.', 'Mending your favourite jumper.'],
  'first-meeting': ['A second-hand bookshop. We each choose one for the other.', 'Feeding ducks.'],
  cake: ['Lemon drizzle, still warm. I have brought evidence.', 'Carrot. It is a vegetable.'],
  'small-joy': ['The heron on my way to work.', 'Clean sheets and a new library book.'],
  'side-by-side': ['Repotting every plant I own.', 'Playing two different games in one room.'],
  partnership: [
    'Two bedrooms, one kitchen and a shared calendar.',
    'Choosing each other on dull days.',
  ],
  'good-friend': ['Help you move house, and bring the snacks.', 'Answer at three in the morning.'],
  comfort: ['Anything with a detective and a village fête.', 'A farming game, on year eleven.'],
  learning: ['Welsh, the cello and how to say no.', 'To name trees in winter.'],
  home: ['Small, by the sea, with a ladder for the bookshelves.', 'A narrowboat with a stove.'],
  'wish-people-knew': ['Nothing is missing.', 'That I am a hopeless romantic all the same.'],
  'found-the-word': ['I laughed, then read until sunrise.', 'I was 41, and so relieved.'],
  boundary: ['Ask before a hug. It is usually a yes.', 'Sundays are for nobody.'],
  recharge: ['Walking uphill until my head is empty.', 'Lying on the floor with the cat.'],
  adventure: ['Every lighthouse on the coast, in order.', 'A dark field, for the meteors.'],
  'ask-me': ['I was locked in a museum.', 'I came second in a marmalade contest.'],
};
