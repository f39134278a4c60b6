// The mark: a slice of layer cake in the ace flag's colours. The icons are drawn from it too.

const ICING = '#F7C59F';
const LAYERS = ['#1D1A20', '#A3A3A3', '#FFFFFF', '#800080'];

export const MARK_SIZE = 64;

/** @type {{d: string, fill: string}[]} From back to front. */
export const MARK_PATHS = [
  {
    d: 'M4 31q0-2.6 2.4-3.7L38 13.4q2-.8 4-.3C52 15.5 60 21.5 60 30v23q0 5-5 5H8q-4 0-4-4z',
    fill: ICING,
  },
  { d: 'M9 28.5 39.3 15.3q1-.4 2-.2C49 17 55.5 21.5 57.3 28.5z', fill: '#FFE9D6' },
  ...LAYERS.map((fill, index) => ({ d: `M6.5 ${32 + index * 5.8}H55v5.8H6.5z`, fill })),
  { d: 'M39 10a6 6 0 1 1 0 12 6 6 0 0 1 0-12z', fill: '#D9583B' },
  { d: 'M39.4 10.6q.6-5.6 7.2-5.8-.8 6.2-7.2 5.8z', fill: '#4E8A4B' },
];
