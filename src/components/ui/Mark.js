import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS, MARK_SIZE } from '../../utils/theme/mark';

/** @param {{size: number}} props */
export function Mark({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      {MARK_PATHS.map(({ d, fill }) => (
        <Path key={d} d={d} fill={fill} />
      ))}
    </Svg>
  );
}
