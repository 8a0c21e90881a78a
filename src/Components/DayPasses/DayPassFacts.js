import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {isPriceExpired} from '../../Services/dayPasses';
import {formatBaht, formatSourceDate} from '../../Services/formatting';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';
import {WeekHours} from '../Detail/WeekHours';

export function DayPassFacts({dayPass}) {
  const {t, language} = useLocale();
  const isExpired = isPriceExpired(dayPass, useSelector(selectLocalTime).day);

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        {dayPass.hours ? (
          <WeekHours schedule={dayPass} />
        ) : (
          <FactRow
            icon="time-outline"
            title={t('hours.unknown')}
            subtitle={t('hours.unknownAdvice')}
          />
        )}
        {dayPass.priceValidUntil && (
          <FactRow
            icon="pricetag-outline"
            title={t(isExpired ? 'dayPasses.expired' : 'dayPasses.validUntil', {
              price: formatBaht(dayPass.priceThb, language),
              date: formatSourceDate(dayPass.priceValidUntil, language),
            })}
          />
        )}
        <FactRow
          icon="information-circle-outline"
          title={t('dayPasses.priceSource')}
          source={dayPass.source}
        />
      </RowGroup>
    </Section>
  );
}
