import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useAreaName} from '../../Hooks/useAreaName';
import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {AreaSheet} from '../Common/AreaSheet';
import {Chip} from '../Common/Chip';

/** Filters by one of the areas in which `listings` have a venue. */
export function AreaChip({listings, areaId, onChange}) {
  const {t} = useLocale();
  const areaName = useAreaName(areaId);
  const areas = useSelector(selectAreas).filter(area =>
    listings.some(listing => listing.venue?.areaId === area.id),
  );
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Chip
        label={areaName ?? t('filters.groups.areaIds')}
        trailingIcon="chevron-down"
        isSelected={areaName ? true : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <AreaSheet
        isVisible={isSheetVisible}
        areas={areas}
        areaId={areaId}
        noAreaLabel={t('explore.allAreas')}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
