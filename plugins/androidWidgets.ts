/** The options of the react-native-android-widget config plugin. */
import type { Widget, WithAndroidWidgetsParams } from 'react-native-android-widget';

import { MINUTE_MS } from '../core/time';
import { ANDROID_WIDGET_NAMES } from '../device/widgets/android/names';

const TEXT_FONT_DIRECTORY = './node_modules/@expo-google-fonts/figtree';
const ICON_FONT_DIRECTORY =
  './node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

/** Android's formula for the size that spans `cellCount` cells, used before Android 12. */
const getMinimumSize = (cellCount: number) => `${70 * cellCount - 30}dp` as const;

function defineWidget(
  size: keyof typeof ANDROID_WIDGET_NAMES,
  { columns, rows, ...text }: { columns: number; rows: number; label: string; description: string },
): Widget {
  return {
    ...text,
    name: ANDROID_WIDGET_NAMES[size],
    previewImage: `./assets/widgets/${size}.png`,
    targetCellWidth: columns,
    targetCellHeight: rows,
    minWidth: getMinimumSize(columns),
    minHeight: getMinimumSize(rows),
    resizeMode: 'horizontal|vertical',
    widgetFeatures: 'reconfigurable',
    updatePeriodMillis: 30 * MINUTE_MS,
  };
}

export const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    `${TEXT_FONT_DIRECTORY}/500Medium/Figtree_500Medium.ttf`,
    `${TEXT_FONT_DIRECTORY}/600SemiBold/Figtree_600SemiBold.ttf`,
    `${TEXT_FONT_DIRECTORY}/700Bold/Figtree_700Bold.ttf`,
    `${ICON_FONT_DIRECTORY}/Ionicons.ttf`,
    `${ICON_FONT_DIRECTORY}/Feather.ttf`,
  ],
  widgets: [
    defineWidget('small', {
      columns: 2,
      rows: 2,
      label: 'Now',
      description: 'The temperature and conditions for a place.',
    }),
    defineWidget('medium', {
      columns: 4,
      rows: 2,
      label: 'Next hours',
      description: 'Current conditions and the next 5 hours.',
    }),
    defineWidget('large', {
      columns: 4,
      rows: 4,
      label: 'Next days',
      description: 'Current conditions, the next 5 hours and the next 5 days.',
    }),
  ],
};
