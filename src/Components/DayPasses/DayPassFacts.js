import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {isPriceExpired} from '../../Services/dayPasses';
import {formatBaht, formatSourceDate} from '../../Services/formatting';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';
import {WeekHours} from '../Detail/WeekHours';

export function DayPassFacts({dayPass}) {
  const {t, language} = useLocale();
  const isExpired = isPriceExpired(dayPass, useSelector(selectToday));

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        <WeekHours schedule={dayPass} />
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
