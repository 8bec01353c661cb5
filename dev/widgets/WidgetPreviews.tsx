/** The five sizes. The Home Screen ones are the Android tree; the Lock Screen ones mimic SwiftUI. */
import Feather from '@expo/vector-icons/Feather';
import Ionicons from '@expo/vector-icons/Ionicons';
import { mapValues } from 'es-toolkit/object';
import { useFonts } from 'expo-font';
import { StyleSheet, View } from 'react-native';

import type { ConditionIconName } from '@/core/forecast/conditions';
import { joinParts } from '@/core/text';
import type { WidgetFrame } from '@/core/widgets/frame';
import { ForecastWidget } from '@/device/widgets/android/ForecastWidget';
import { ON_SKY } from '@/theme/colors';
import { ICON_COLORS } from '@/theme/conditionIcons';
import { PILL_RADIUS } from '@/theme/layout';
import { ConditionSymbol } from '@/ui/conditionSymbol/ConditionSymbol';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';

import { renderAndroidTree } from './renderAndroidTree';

const HOME_SCREEN_SIZES = {
  Small: { width: 158, height: 158 },
  Medium: { width: 338, height: 158 },
  Large: { width: 338, height: 346 },
};

/** Android names a font after its file. */
const ANDROID_ICON_FONTS = { Ionicons: Ionicons.font.ionicons, Feather: Feather.font.feather };

const LOCK_SCREEN_ICON_COLORS = mapValues(ICON_COLORS.sky, () => ON_SKY.text);
const LOCK_SCREEN_BACKGROUND = '#3D4556';

interface PreviewProps {
  frame: WidgetFrame;
}

function HomeScreenPreview({
  frame,
  size,
}: PreviewProps & { size: keyof typeof HOME_SCREEN_SIZES }) {
  const dimensions = HOME_SCREEN_SIZES[size];
  return (
    <View role="group" aria-label={`${size} widget`} style={[dimensions, styles.homeScreen]}>
      {renderAndroidTree(<ForecastWidget frame={frame} {...dimensions} />)}
    </View>
  );
}

function CircularPreview({ frame: { weather, alert } }: PreviewProps) {
  const markName = alert ? 'warning' : weather?.age && 'time-outline';
  return (
    <View role="group" aria-label="Circular widget" style={styles.circular}>
      {markName && <Icon name={markName} color={ON_SKY.text} size={12} />}
      {weather ? (
        <Text variant="reading" tone="onSky">
          {weather.temperature}
        </Text>
      ) : (
        <Icon name="open-outline" color={ON_SKY.text} size={24} />
      )}
    </View>
  );
}

function RectangularPreview({ frame: { placeName, weather, alert, message } }: PreviewProps) {
  const icon = weather?.icon as ConditionIconName | undefined;
  return (
    <View role="group" aria-label="Rectangular widget" style={styles.rectangular}>
      <View style={styles.line}>
        {icon && <ConditionSymbol name={icon} size={16} colors={LOCK_SCREEN_ICON_COLORS} />}
        <Text variant="secondaryBold" tone="onSky" numberOfLines={1}>
          {joinParts([weather?.temperature, placeName], ' ')}
        </Text>
      </View>
      <View style={styles.line}>
        {alert && <Icon name="warning" color={ON_SKY.text} size={13} />}
        <Text variant="secondary" tone="onSky" numberOfLines={weather ? 1 : 2}>
          {alert?.headline ?? weather?.condition ?? message}
        </Text>
      </View>
      {weather && (
        <View style={styles.line}>
          <Text variant="secondary" tone="onSky">
            {weather.range}
          </Text>
          {weather.age && <Icon name="time-outline" color={ON_SKY.text} size={13} />}
        </View>
      )}
    </View>
  );
}

export function WidgetPreviews({ frame }: PreviewProps) {
  const [areFontsLoaded] = useFonts(ANDROID_ICON_FONTS);
  if (!areFontsLoaded) return null;
  return (
    <View style={styles.previews}>
      <View style={styles.topRow}>
        <HomeScreenPreview frame={frame} size="Small" />
        <View style={styles.lockScreen}>
          <CircularPreview frame={frame} />
          <RectangularPreview frame={frame} />
        </View>
      </View>
      <HomeScreenPreview frame={frame} size="Medium" />
      <HomeScreenPreview frame={frame} size="Large" />
    </View>
  );
}

const styles = StyleSheet.create({
  previews: {
    width: HOME_SCREEN_SIZES.Large.width,
    maxWidth: '100%',
    alignSelf: 'center',
    gap: 16,
  },
  topRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 16 },
  homeScreen: { maxWidth: '100%' },
  lockScreen: { flex: 1, minWidth: 140, gap: 10 },
  circular: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
    backgroundColor: LOCK_SCREEN_BACKGROUND,
  },
  rectangular: {
    height: 76,
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: 12,
    borderRadius: 14,
    backgroundColor: LOCK_SCREEN_BACKGROUND,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
