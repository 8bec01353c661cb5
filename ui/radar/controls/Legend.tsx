import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { formatLegendRange, INTENSITY_LEVELS, RADAR_BANDS } from '@/core/radar/legend';
import type { RadarLayer } from '@/core/radar/types';
import type { Units } from '@/core/units';
import { createThemedStyles } from '@/theme/appearance';
import { PILL_RADIUS } from '@/theme/layout';
import { MAP_COLORS } from '@/theme/radar';

import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';

const BAND_COUNT = RADAR_BANDS.length;

interface LegendProps {
  layer: RadarLayer;
  units: Units;
  /** Without the mask, an empty map may mean dry or out of range. */
  hasMask: boolean;
}

export function Legend({ layer, units, hasMask }: LegendProps) {
  const styles = useStyles();
  const rangeText = formatLegendRange(layer, units);
  const maskText = hasMask ? 'No radar coverage' : 'Coverage unknown';
  const spokenMaskText = hasMask ? `${maskText} in gray areas` : maskText;

  return (
    <View style={styles.legend}>
      <SpokenGroup label={`Legend, light to extreme ${layer}, ${rangeText}. ${spokenMaskText}`}>
        <View style={styles.bar}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`0 0 ${BAND_COUNT} 1`}
            preserveAspectRatio="none"
          >
            {/* Each band runs on under the next, which leaves no seam between them. */}
            {RADAR_BANDS.map(({ color }, index) => (
              <Rect key={color} x={index} width={BAND_COUNT - index} height={1} fill={color} />
            ))}
          </Svg>
        </View>
        <View style={styles.row}>
          {INTENSITY_LEVELS.map(({ label, bandCount }) => (
            <Text
              key={label}
              variant="tiny"
              maxFontSizeMultiplier={1.15}
              style={[styles.level, { minWidth: `${(100 * bandCount) / BAND_COUNT}%` }]}
            >
              {label}
            </Text>
          ))}
        </View>
        <View style={[styles.row, styles.notes]}>
          <Text variant="caption" tone="secondary">
            {rangeText}
          </Text>
          <View style={styles.row}>
            {hasMask && <View style={styles.swatch} />}
            <Text variant="caption" tone="secondary">
              {maskText}
            </Text>
          </View>
        </View>
      </SpokenGroup>
      <Text variant="caption" tone="secondary" style={styles.credit}>
        Data Source: Environment and Climate Change Canada and NOAA
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  legend: { gap: 2, marginTop: 2 },
  bar: { height: 8, marginBottom: 4, overflow: 'hidden', borderRadius: PILL_RADIUS },
  row: { flexDirection: 'row', alignItems: 'center' },
  level: { paddingRight: 4 },
  notes: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 8 },
  swatch: {
    width: 11,
    height: 11,
    marginRight: 5,
    borderWidth: 1,
    borderRadius: 3,
    borderColor: palette.secondary,
    backgroundColor: MAP_COLORS.mask,
  },
  credit: { fontSize: 10.5, lineHeight: 13, textAlign: 'center' },
}));
