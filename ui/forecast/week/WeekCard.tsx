import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deriveDays, type DayView } from '@/core/forecast/days';
import { deriveHours } from '@/core/forecast/hours';
import { useHasNextHour } from '@/state/forecasts/hooks';
import { CARD_PADDING } from '@/theme/layout';

import { Card, Divider } from '../../Card';
import { CardTitle } from '../CardTitle';
import { DeferredSection } from '../pager/DeferredSection';
import type { ForecastCardProps } from '../types';
import { DaySummary } from './DaySummary';
import { HourlyCells } from './HourlyCells';

/** The chips, the conditions, the wind, this card's title and today's hours. */
const MIN_HEIGHT_ABOVE_ROWS = 560;
const NEXT_HOUR_HEIGHT = 155;
const DAY_ROW_HEIGHT = 54;

export function WeekCard(props: ForecastCardProps) {
  const { snapshot, moment, options } = props;
  const days = deriveDays(snapshot.daily, moment.date, options.units);
  const rowsTop = MIN_HEIGHT_ABOVE_ROWS + (useHasNextHour(snapshot) ? NEXT_HOUR_HEIGHT : 0);
  if (days.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <CardTitle title={`${days.length}-day forecast`} icon="calendar-clear-outline" />
      </View>
      {days.map((day, index) => (
        <DeferredSection key={day.date} minTop={index === 0 ? 0 : rowsTop + index * DAY_ROW_HEIGHT}>
          {index > 0 && <Divider variant="inset" />}
          <ExpandableDay {...props} day={day} />
        </DeferredSection>
      ))}
    </Card>
  );
}

/** Days open independently, so that opening one never moves it from under the finger. */
function ExpandableDay({ day, snapshot, moment, options }: ForecastCardProps & { day: DayView }) {
  const [userChoice, setUserChoice] = useState<boolean>();
  const isExpanded = userChoice ?? day.date === moment.date;
  return (
    <>
      <DaySummary day={day} isExpanded={isExpanded} onPress={() => setUserChoice(!isExpanded)} />
      {isExpanded && (
        <HourlyCells
          label={`Hours of ${day.monthAndDay}`}
          hours={deriveHours(snapshot, day.date, moment, options)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 2 },
  title: { paddingHorizontal: CARD_PADDING, paddingTop: 15, paddingBottom: 6 },
});
