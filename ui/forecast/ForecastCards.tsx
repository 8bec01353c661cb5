import { deriveDays } from '@/core/forecast/days';
import { deriveSummary } from '@/core/forecast/summary';

import { DetailsCard } from './details/DetailsCard';
import { Footer } from './Footer';
import { CurrentConditions } from './now/CurrentConditions';
import { NextHourCard } from './now/NextHourCard';
import { WindCard } from './now/WindCard';
import { DeferredSection } from './pager/DeferredSection';
import type { ForecastCardProps } from './types';
import { useWeekRows } from './week/useWeekRows';
import { WeekCard } from './week/WeekCard';

export function ForecastCards(props: ForecastCardProps) {
  const { snapshot, moment, options } = props;
  const days = deriveDays(snapshot.daily, moment.date, options.units);
  const { rows, minBottom, setDayExpanded } = useWeekRows(days, snapshot, moment);

  return (
    <>
      <CurrentConditions summary={deriveSummary(moment, options.units)} units={options.units} />
      <WindCard conditions={moment.conditions} units={options.units} />
      <NextHourCard minutes={snapshot.minutes} units={options.units} />
      <WeekCard {...props} rows={rows} onExpandedChange={setDayExpanded} />
      <DeferredSection minTop={minBottom}>
        <DetailsCard {...props} />
        <Footer snapshot={snapshot} options={options} />
      </DeferredSection>
    </>
  );
}
