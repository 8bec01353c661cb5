import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { deriveDays, type DayView } from '@/core/forecast/days';
import { deriveHours } from '@/core/forecast/hours';
import { CARD_PADDING } from '@/theme/layout';

import { Card, Divider } from '../../Card';
import { CardTitle } from '../CardTitle';
import type { ForecastCardProps } from '../types';
import { DaySummary } from './DaySummary';
import { HourlyCells } from './HourlyCells';

export function WeekCard(props: ForecastCardProps) {
  const { snapshot, moment, options } = props;
  const days = deriveDays(snapshot.daily, moment.date, options.units);
  if (days.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <CardTitle title={`${days.length}-day forecast`} icon="calendar-clear-outline" />
      </View>
      {days.map((day, index) => (
        <Fragment key={day.date}>
          {index > 0 && <Divider variant="inset" />}
          <ExpandableDay {...props} day={day} />
        </Fragment>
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
