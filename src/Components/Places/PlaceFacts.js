import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {buildPhoneUrl, getHostName} from '../../Services/links';
import {listPracticalFacts} from '../../Services/placeFacts';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';
import {WeekHours} from '../Detail/WeekHours';

export function PlaceFacts({place}) {
  const locale = useLocale();
  const {t} = locale;
  const {openUrl} = useHandoff();

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        {place.hours ? (
          <WeekHours schedule={place} source={place.sources?.hours} />
        ) : (
          <FactRow
            icon="time-outline"
            title={t('hours.unknown')}
            subtitle={t('hours.unknownAdvice')}
          />
        )}
        {listPracticalFacts(place, locale).map(fact => (
          <FactRow key={fact.icon} {...fact} />
        ))}
        {place.phone && (
          <FactRow
            icon="call-outline"
            title={t('places.call')}
            subtitle={place.phone}
            onPress={() => openUrl(buildPhoneUrl(place.phone))}
          />
        )}
        {place.website && (
          <FactRow
            icon="globe-outline"
            title={t('places.website')}
            subtitle={getHostName(place.website)}
            onPress={() => openUrl(place.website)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
