// The mark: a slice of layer cake in the ace flag's colours. The icons are drawn from it too.

const LAYERS = ['#2B2230', '#A3A3A3', '#FFFFFF', '#8E1A8E'];

export const MARK_SIZE = 64;

/** @type {{d: string, fill: string}[]} From back to front. */
export const MARK_PATHS = [
  { d: 'M4 29l56-6v27q0 4-4 4.5L8 60q-4 .4-4-3.6z', fill: '#F7C59F' },
  ...LAYERS.map((fill, index) => ({ d: `M5.5 ${31.5 + index * 7}l49-5.3v5.6l-49 5.3z`, fill })),
  {
    d: 'M4 29q0-2 2-3.2L35 10q2-1 4-.8C50 10 60 15 60 23v10a2.7 2.7 0 0 1-5.4 0v-3a2.6 2.6 0 0 0-5.2.5 3 3 0 0 1-6 .4q-.4-2.4-3-2.1L6 32.4Q4 32.5 4 31z',
    fill: '#F2A872',
  },
  { d: 'M6.5 27.5 35.7 11.6q1.5-.8 3.2-.6c9 .7 17.5 4.6 18.8 11z', fill: '#FFE3CB' },
  { d: 'M38 8.5a5.5 5.5 0 1 1 0 11 5.5 5.5 0 0 1 0-11z', fill: '#D9503B' },
  { d: 'M38.4 9q.6-5.6 7.2-5.8-.8 6.2-7.2 5.8z', fill: '#5C9C58' },
];
