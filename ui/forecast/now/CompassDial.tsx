import { range } from 'es-toolkit/math';
import { View } from 'react-native';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';

import { usePalette } from '@/theme/appearance';
import { FONTS } from '@/theme/typography';

export const DIAL_SVG_PROPS = { width: 84, height: 84, viewBox: '0 0 100 100' };

const CARDINAL_POINTS = [
  { letter: 'N', x: 50, y: 11 },
  { letter: 'E', x: 94, y: 54.5 },
  { letter: 'S', x: 50, y: 98 },
  { letter: 'W', x: 7, y: 54.5 },
];

function formatDialPoint(angleDeg: number, radius: number): string {
  const angle = (angleDeg * Math.PI) / 180;
  return `${(50 + radius * Math.sin(angle)).toFixed(1)} ${(50 - radius * Math.cos(angle)).toFixed(1)}`;
}

/** A tick every 10°, except beside the four letters. */
const TICKS_PATH = range(0, 360, 10)
  .filter((angleDeg) => angleDeg % 90 >= 20 && angleDeg % 90 <= 70)
  .map((angleDeg) => `M${formatDialPoint(angleDeg, 43)}L${formatDialPoint(angleDeg, 48)}`)
  .join('');

export function CompassDial() {
  const palette = usePalette();
  return (
    <View>
      <Svg {...DIAL_SVG_PROPS}>
        <Path d={TICKS_PATH} stroke={palette.secondary} strokeOpacity={0.55} strokeWidth={1.3} />
        {CARDINAL_POINTS.map(({ letter, x, y }) => (
          <SvgText
            key={letter}
            x={x}
            y={y}
            fill={palette.secondary}
            fontFamily={FONTS.bold}
            fontSize={12.5}
            textAnchor="middle"
          >
            {letter}
          </SvgText>
        ))}
        <Circle
          cx={50}
          cy={50}
          r={4.2}
          fill={palette.card}
          stroke={palette.action}
          strokeWidth={2.4}
        />
      </Svg>
    </View>
  );
}
