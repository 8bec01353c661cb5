/**
 * The Android widget. Launchers differ in cell size, so the layout follows the measured size in dp.
 * The library calls these components as plain functions, so each file opts out of React Compiler.
 */
'use no memo';

import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';

import { joinParts } from '@/core/text';
import { formatSpokenSummary, type WidgetFrame } from '@/core/widgets/frame';
import { CARD_RADIUS, GUTTER } from '@/theme/layout';

import { DayRows } from './DayRows';
import { HourColumns } from './HourColumns';
import { Spacer } from './primitives';
import { MessageSummary, NarrowSummary, WideSummary } from './summaries';

const MIN_WIDE_WIDTH_DP = 250;
const MIN_REGULAR_WIDTH_DP = 136;
const MIN_REGULAR_HEIGHT_DP = 156;
const HEIGHT_WITHOUT_DAYS_DP = 180;
const MIN_DAY_HEIGHT_DP = 24;
const MIN_DAY_COUNT = 3;

interface ForecastWidgetProps {
  frame: WidgetFrame;
  width: number;
  height: number;
}

function planLayout({ frame, width, height }: ForecastWidgetProps) {
  const isWide = width >= MIN_WIDE_WIDTH_DP;
  const isCompact = width < MIN_REGULAR_WIDTH_DP || height < MIN_REGULAR_HEIGHT_DP;
  const dayCount = Math.floor((height - HEIGHT_WITHOUT_DAYS_DP) / MIN_DAY_HEIGHT_DP);
  return {
    isWide,
    isCompact,
    hours: isWide && !isCompact ? frame.hours : [],
    days: isWide && dayCount >= MIN_DAY_COUNT ? frame.days.slice(0, dayCount) : [],
  };
}

function Content({ frame, layout }: { frame: WidgetFrame; layout: ReturnType<typeof planLayout> }) {
  const { weather } = frame;
  const { isWide, isCompact, hours, days } = layout;
  if (!weather) return <MessageSummary frame={frame} isCompact={isCompact} />;
  if (!isWide) return <NarrowSummary frame={frame} weather={weather} isCompact={isCompact} />;

  const hasDays = days.length > 0;
  return (
    <FlexWidget style={styles.fill}>
      <WideSummary frame={frame} weather={weather} />
      {hasDays ? <FlexWidget style={styles.gap} /> : <Spacer />}
      <HourColumns hours={hours} />
      {hasDays && <DayRows days={days} />}
    </FlexWidget>
  );
}

export function ForecastWidget(props: ForecastWidgetProps) {
  const { frame } = props;
  const layout = planLayout(props);
  const [from, to] = frame.skyColors;
  const spokenDetails = [...layout.hours, ...layout.days].map(({ spokenLabel }) => spokenLabel);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: frame.url }}
      accessibilityLabel={joinParts([formatSpokenSummary(frame), ...spokenDetails], '. ')}
      style={{
        ...styles.fill,
        ...styles.card,
        paddingVertical: layout.isCompact ? 9 : 12,
        backgroundGradient: { from, to, orientation: 'TOP_BOTTOM' },
      }}
    >
      <Content frame={frame} layout={layout} />
    </FlexWidget>
  );
}

const styles = {
  fill: { width: 'match_parent', height: 'match_parent' },
  card: { paddingHorizontal: GUTTER, borderRadius: CARD_RADIUS },
  gap: { height: 8 },
} satisfies Record<string, FlexWidgetStyle>;
