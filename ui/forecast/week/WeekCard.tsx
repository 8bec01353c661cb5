import { StyleSheet, View } from 'react-native';

import { deriveHours } from '@/core/forecast/hours';
import type { LocalDate } from '@/core/time';
import { CARD_PADDING } from '@/theme/layout';

import { Card, Divider } from '../../Card';
import { CardTitle } from '../CardTitle';
import { DeferredSection } from '../pager/DeferredSection';
import type { ForecastCardProps } from '../types';
import { DaySummary } from './DaySummary';
import { HourlyCells } from './HourlyCells';
import type { WeekRow } from './useWeekRows';

interface WeekCardProps extends ForecastCardProps {
  rows: WeekRow[];
  onExpandedChange(date: LocalDate, isExpanded: boolean): void;
}

export function WeekCard({ rows, ...dayProps }: WeekCardProps) {
  if (rows.length === 0) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.title}>
        <CardTitle title={`${rows.length}-day forecast`} icon="calendar-clear-outline" />
      </View>
      {rows.map(({ day, isExpanded, minTop }, index) => (
        <DeferredSection key={day.date} minTop={minTop}>
          {index > 0 && <Divider variant="inset" />}
          <ExpandableDay {...dayProps} day={day} isExpanded={isExpanded} />
        </DeferredSection>
      ))}
    </Card>
  );
}

type ExpandableDayProps = Omit<WeekCardProps, 'rows'> & Omit<WeekRow, 'minTop'>;

function ExpandableDay(props: ExpandableDayProps) {
  const { day, isExpanded, snapshot, moment, options, onExpandedChange } = props;
  return (
    <>
      <DaySummary
        day={day}
        isExpanded={isExpanded}
        onPress={() => onExpandedChange(day.date, !isExpanded)}
      />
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
