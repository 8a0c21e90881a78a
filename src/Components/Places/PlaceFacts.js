import {StyleSheet} from 'react-native';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {buildPhoneUrl, getHostName} from '../../Services/links';
import {listPracticalFacts} from '../../Services/placeFacts';
import {SCREEN_MARGIN} from '../../Theme/layout';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {FactRow} from '../Detail/FactRow';
import {WeekHours} from '../Detail/WeekHours';
import {
  AlcoholBanNotice,
  NIGHTLIFE_CATEGORIES,
} from '../Events/AlcoholBanNotice';
import {SeaGuidance} from '../Weather/SeaGuidance';

const SEASIDE_CATEGORIES = ['beach', 'island'];

function GoodToKnow({place}) {
  const locale = useLocale();
  const {t} = locale;
  const {openUrl} = useHandoff();

  return (
    <Section title={t('places.goodToKnow')}>
      <RowGroup>
        <WeekHours schedule={place} source={place.sources?.hours} />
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

export function PlaceFacts({place}) {
  return (
    <>
      {NIGHTLIFE_CATEGORIES.includes(place.category) && (
        <AlcoholBanNotice style={styles.notice} />
      )}
      <GoodToKnow place={place} />
      {SEASIDE_CATEGORIES.includes(place.category) && <SeaGuidance />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN},
});
