import {useLocale} from '../../Hooks/useLocale';
import {formatFare} from '../../Services/buses';
import {
  formatBaht,
  formatClockTime,
  joinDetails,
} from '../../Services/formatting';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';

export function BusLineFacts({line, direction}) {
  const locale = useLocale();
  const {t, language} = locale;
  const passes = line.passes.map(({dayCount, priceThb}) =>
    t('buses.pass', {count: dayCount, price: formatBaht(priceThb, language)}),
  );

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        <FactRow
          icon="wallet-outline"
          title={t('buses.fare', {fare: formatFare(line, locale)})}
          subtitle={joinDetails(
            ...line.paymentMethods.map(method => t(`buses.payment.${method}`)),
          )}
        />
        {passes.length > 0 && (
          <FactRow
            icon="ticket-outline"
            title={t('buses.passes')}
            subtitle={passes.join('\n')}
          />
        )}
        {direction.departureMinutes.length > 0 && (
          <FactRow
            icon="time-outline"
            title={t('buses.allDepartures', {stop: direction.stops[0].name})}
            subtitle={direction.departureMinutes
              .map(formatClockTime)
              .join(', ')}
          />
        )}
        <FactRow
          icon="information-circle-outline"
          title={line.operator ?? t('listings.checkSource')}
          source={line.source}
        />
      </RowGroup>
    </Section>
  );
}
