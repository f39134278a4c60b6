import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { MARK_PATHS } from '../../utils/theme/mark';
import { useTheme } from '../../utils/theme/useTheme';

const DAY = {
  sky: ['#D9C2EA', '#FFD9B8'],
  hills: ['#E3B4BE', '#C493B8', '#9A6BA3', '#68447C'],
  trees: '#553468',
};
const NIGHT = {
  sky: ['#1F1836', '#8A5060'],
  hills: ['#71456A', '#58375F', '#422A50', '#2D1E3B'],
  trees: '#21162D',
};

const HILLS = [
  'M0 186c60-30 100-44 150-26s70 18 110-6 80-14 130 6 110-16 170-6',
  'M0 204c70 14 110-30 180-16s110 22 170 2 130-22 210 4',
  'M0 218c80-26 130 10 220 8s170-34 340-6',
  'M0 286c90-6 160-38 280-38s190 26 280 34',
];
const TREES = [
  [70, 212, 1.3],
  [92, 214, 0.9],
  [172, 226, 0.8],
  [394, 216, 0.8],
  [484, 207, 1.4],
  [506, 209, 0.9],
];
const BIRDS = 'M168 92q6-6 12 0 6-6 12 0M200 74q4-4 9 0 4-4 9 0M146 70q4-4 8 0 4-4 8 0';
const STARS = 'M120 50h0M170 96h0M210 40h0M262 76h0M420 46h0M452 104h0M60 90h0M310 28h0M510 60h0';
const BLANKET = 'M204 254h152l16 14H188z';
/** Two people from behind, each from back to front. */
const PEOPLE = [
  ['M243 190h10v14h-10z', '#8A5A3C'],
  ['M220 260c-5-20 2-34 6-46 3-9 11-13 22-13s18 4 21 13c3 12 7 28 4 46z', '#E9814F'],
  ['M248 164a16 16 0 1 1 0 32 16 16 0 0 1 0-32zM247 153a8 8 0 1 1 0 16 8 8 0 0 1 0-16z', '#2A1B2E'],
  ['M310 186h10v14h-10z', '#E8B48E'],
  ['M290 260c-3-20 0-36 3-49 2-9 11-14 22-14s20 5 23 14c3 13 9 29 4 49z', '#F6EADB'],
  ['M290.5 226h51l2 9h-54zM289 243h55v9h-55z', '#6FA06B'],
  ['M314 162c10 0 16 7 16 16 0 6 2 10 0 13-8 3-24 3-32 0-2-3 0-7 0-13 0-9 6-16 16-16z', '#8C3F22'],
];

/** Two people on a hill, with cake between them. It fills its parent, whose middle it keeps. */
export function Hillside() {
  const { isDark } = useTheme();
  const { sky, hills, trees } = isDark ? NIGHT : DAY;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="0 0 560 290"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="0.65">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="1" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={560} height={290} fill="url(#sky)" />
      <Circle cx={362} cy={isDark ? 100 : 132} r={isDark ? 24 : 42} fill="#FFF6E6" />
      <Path
        d={isDark ? STARS : BIRDS}
        fill="none"
        stroke={isDark ? '#FFF6E6' : trees}
        strokeWidth={isDark ? 2.5 : 1.6}
        strokeLinecap="round"
      />
      {HILLS.map((ridge, depth) => (
        <Path key={ridge} d={`${ridge}V290H0z`} fill={hills[depth]} />
      ))}
      {TREES.map(([x, y, scale]) => (
        <Path
          key={x}
          d="M0-34c7 9 10 16 10 21 0 6-4 9-9 9v8h-2v-8c-5 0-9-3-9-9 0-5 3-12 10-21z"
          fill={trees}
          transform={`translate(${x} ${y}) scale(${scale})`}
        />
      ))}
      <Path d={BLANKET} fill="#F7C59F" />
      {PEOPLE.map(([d, fill]) => (
        <Path key={d} d={d} fill={fill} />
      ))}
      <G transform="translate(266 239) scale(0.44)">
        {MARK_PATHS.map(({ d, fill }) => (
          <Path key={d} d={d} fill={fill} />
        ))}
      </G>
    </Svg>
  );
}
