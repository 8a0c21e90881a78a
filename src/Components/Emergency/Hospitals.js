import {useState} from 'react';
import {Platform} from 'react-native';
import {useSelector} from 'react-redux';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalPosition} from '../../Reducers/regionSelectors';
import {selectRegionId} from '../../Reducers/settingsSlice';
import {measureDistanceM} from '../../Services/distance';
import {listHospitals} from '../../Services/emergency';
import {formatDistance, joinDetails} from '../../Services/formatting';
import {buildDirectionsUrl} from '../../Services/links';
import {getDisplayName, getSecondaryName} from '../../Services/names';
import {RowGroup} from '../Common/Card';
import {IconButton} from '../Common/IconButton';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';

const NEAREST_COUNT = 3;

function HospitalRow({hospital, position}) {
  const locale = useLocale();
  const {t, language} = locale;
  const {openUrl} = useHandoff();
  const name = getDisplayName(hospital, language);
  const details = joinDetails(
    t(`emergency.sectors.${hospital.sector}`),
    position && formatDistance(measureDistanceM(position, hospital), locale),
  );

  return (
    <ListRow
      title={name}
      subtitle={getSecondaryName(hospital, language)}
      detail={details}
      trailing={
        <IconButton
          icon="navigate-outline"
          label={t('emergency.directionsTo', {name})}
          onPress={() => openUrl(buildDirectionsUrl(hospital, Platform.OS))}
        />
      }
    />
  );
}

export function Hospitals() {
  const {t} = useLocale();
  const position = useSelector(selectLocalPosition);
  const [isExpanded, setIsExpanded] = useState(false);
  const isShortened = position !== null && !isExpanded;
  const hospitals = listHospitals(useSelector(selectRegionId), position);
  if (hospitals.length === 0) {
    return null;
  }

  return (
    <Section
      title={t('emergency.hospitals')}
      actionLabel={isShortened && t('common.seeAll')}
      onAction={() => setIsExpanded(true)}>
      <RowGroup>
        {(isShortened ? hospitals.slice(0, NEAREST_COUNT) : hospitals).map(
          hospital => (
            <HospitalRow
              key={hospital.name}
              hospital={hospital}
              position={position}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}
