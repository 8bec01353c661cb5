import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { deriveDaylight } from '@/core/forecast/daylight';
import { useNow } from '@/state/hooks';
import { usePalette } from '@/theme/appearance';
import { ICON_COLORS } from '@/theme/conditionIcons';
import { CARD_PADDING } from '@/theme/layout';

import { SpokenGroup } from '../../SpokenGroup';
import { Text } from '../../Text';
import { CardTitle } from '../CardTitle';
import type { ForecastCardProps } from '../types';

const ARC = { left: 8, width: 134, horizonY: 42, height: 35 };

export function DaylightRow({ snapshot, moment, options }: ForecastCardProps) {
  const daylight = deriveDaylight(snapshot, moment, useNow(), options);
  return (
    <SpokenGroup label={daylight.spokenLabel} style={styles.row}>
      {daylight.polarLabel ? (
        <View style={styles.time}>
          <CardTitle title="Sunrise and sunset" />
          <Text variant="reading">{daylight.polarLabel}</Text>
        </View>
      ) : (
        <>
          <View style={styles.time}>
            <CardTitle title="Sunrise" />
            <Text variant="reading">{daylight.sunrise}</Text>
          </View>
          <SunArc progress={daylight.progress} />
          <View style={[styles.time, styles.sunset]}>
            <CardTitle title="Sunset" />
            <Text variant="reading">{daylight.sunset}</Text>
          </View>
        </>
      )}
    </SpokenGroup>
  );
}

/** A parabola from sunrise to sunset, with the sun on it by day. */
function SunArc({ progress }: { progress?: number }) {
  const palette = usePalette();
  const { left, width, horizonY, height } = ARC;
  return (
    <View style={styles.arc}>
      <Svg width="100%" height={48} viewBox="0 0 150 48">
        <Path d={`M0 ${horizonY}H150`} stroke={palette.secondary} strokeOpacity={0.5} />
        <Path
          d={`M${left} ${horizonY}q${width / 2} ${-2 * height} ${width} 0`}
          fill="none"
          stroke={palette.star}
          strokeOpacity={0.75}
          strokeWidth={1.6}
          strokeDasharray="1.5 5"
          strokeLinecap="round"
        />
        {progress !== undefined && (
          <Circle
            cx={left + width * progress}
            cy={horizonY - 4 * height * progress * (1 - progress)}
            r={6}
            fill={ICON_COLORS.light.sun}
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 15,
  },
  time: { gap: 2 },
  sunset: { alignItems: 'flex-end' },
  arc: { flex: 1, paddingHorizontal: 12 },
});
