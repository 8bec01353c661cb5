import { clamp } from 'es-toolkit/math';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER, MAX_COLUMN_WIDTH, WIDE_LAYOUT_MIN_WIDTH } from '@/theme/layout';

export const TAB_BAR_HEIGHT = 64;

/** Applies where there is no status bar, as on a phone in landscape. */
const MIN_TOP_INSET = 10;

const FORECAST_COLUMN = { widthFraction: 0.36, minWidth: 340, maxWidth: 440 };

/** The lengths that depend on the window and its safe area. */
export function useLayout() {
  const { width } = useWindowDimensions();
  const safeAreaInsets = useSafeAreaInsets();
  const insets = { ...safeAreaInsets, top: Math.max(safeAreaInsets.top, MIN_TOP_INSET) };

  const isWide = width >= WIDE_LAYOUT_MIN_WIDTH;
  const safeWidth = width - insets.left - insets.right;
  const { widthFraction, minWidth, maxWidth } = FORECAST_COLUMN;
  const columnMargin = Math.max(GUTTER, (safeWidth - MAX_COLUMN_WIDTH) / 2);
  const tabBarBottom = Math.max(insets.bottom, GUTTER);

  return {
    isWide,
    insets,
    safeWidth,
    /** The width of one forecast page, which starts at `insets.left`. */
    forecastWidth: isWide
      ? clamp(Math.round(width * widthFraction), minWidth, maxWidth)
      : safeWidth,
    /** Where content starts below the status bar. */
    contentTop: insets.top + CARD_GAP,
    tabBarBottom,
    /** The space that content leaves free for the floating tab bar. */
    contentBottom: tabBarBottom + TAB_BAR_HEIGHT + CARD_GAP,
    /** Pads a full-width view so that its content is a centered column. */
    columnPadding: {
      paddingLeft: insets.left + columnMargin,
      paddingRight: insets.right + columnMargin,
    } satisfies ViewStyle,
  };
}
