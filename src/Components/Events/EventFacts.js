import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {listOccurrences} from '../../Services/events';
import {
  formatOccurrenceDates,
  formatRecurrence,
} from '../../Services/eventText';
import {formatSourceDate} from '../../Services/formatting';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';

export function EventFacts({event}) {
  const locale = useLocale();
  const {t, language} = locale;
  const occurrences = listOccurrences(event, useSelector(selectLocalTime));

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        {event.weekdays && (
          <FactRow
            icon="repeat-outline"
            title={formatRecurrence(event.weekdays, locale)}
            subtitle={
              event.lastDate &&
              t('events.listedUntil', {
                date: formatSourceDate(event.lastDate, language),
              })
            }
          />
        )}
        {!event.weekdays && occurrences.length > 1 && (
          <FactRow
            icon="calendar-outline"
            title={t('events.allDates')}
            subtitle={occurrences
              .map(occurrence => formatOccurrenceDates(occurrence, language))
              .join(' · ')}
          />
        )}
        {event.isDateCalculated && (
          <FactRow
            icon="calculator-outline"
            title={t('events.calculated')}
            subtitle={t('events.calculatedDetail')}
          />
        )}
        <FactRow
          icon="information-circle-outline"
          title={t('listings.checkSource')}
          source={event.source}
        />
      </RowGroup>
    </Section>
  );
}
