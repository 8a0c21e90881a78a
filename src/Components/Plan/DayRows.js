import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlanContext} from '../../Reducers/planSelectors';
import {formatDay, joinDetails} from '../../Services/formatting';
import {isDayFull} from '../../Services/Plan/edits';
import {getDayTitle} from '../../Services/Plan/planText';
import {buildTimelines} from '../../Services/Plan/timeline';
import {ListRow} from '../Common/ListRow';

/** A row for each day that a stop can be added to. */
export function DayRows({itinerary, excludedDayIndex, onSelect}) {
  const locale = useLocale();
  const {t, language} = locale;
  const context = useSelector(selectPlanContext);

  return buildTimelines(itinerary, context).map((timeline, dayIndex) => {
    const isFull = isDayFull(itinerary, dayIndex);
    return (
      dayIndex !== excludedDayIndex && (
        <ListRow
          key={timeline.day}
          icon="calendar-clear-outline"
          title={joinDetails(
            t('plan.dayNumber', {day: dayIndex + 1}),
            formatDay(timeline.day, language, 'shortDate'),
          )}
          subtitle={getDayTitle(timeline, context.areasById, locale)}
          value={
            isFull
              ? t('plan.dayFull')
              : t('plan.stopCount', {count: timeline.entries.length})
          }
          onPress={isFull ? undefined : () => onSelect(dayIndex)}
        />
      )
    );
  });
}
