import Svg, { Circle, G, Path } from 'react-native-svg';

import { ARROW_PATH, DROP_PATH, MARK_ARROW_TRANSFORM, MARK_COLORS } from '@/theme/mark';

export function Mark({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Path d={DROP_PATH} fill={MARK_COLORS.drop} />
      <G transform={MARK_ARROW_TRANSFORM}>
        <Path d={ARROW_PATH} fill={MARK_COLORS.arrow} />
        <Circle cx={50} cy={50} r={6} fill={MARK_COLORS.pivot} />
      </G>
    </Svg>
  );
}
