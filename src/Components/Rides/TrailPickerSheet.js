import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectLocalPosition} from '../../Reducers/regionSelectors';
import {selectTrails} from '../../Reducers/trailSelectors';
import {sortByDistance} from '../../Services/distance';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {RowGroup} from '../Common/Card';
import {RadioRow} from '../Common/RadioRow';
import {Sheet} from '../Common/Sheet';

/** Lists the nearest trails first. `onSelect` receives a trail's id, or null for none. */
export function TrailPickerSheet({isVisible, trailId, onSelect, onClose}) {
  const locale = useLocale();
  const {t} = locale;
  const trails = useSelector(selectTrails);
  const position = useSelector(selectLocalPosition);

  function selectTrailId(id) {
    onSelect(id);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('recorder.linkTrail')}
      onClose={onClose}>
      <RowGroup>
        <RadioRow
          title={t('rides.noTrail')}
          isSelected={!trailId}
          onPress={() => selectTrailId(null)}
        />
        {(position ? sortByDistance(trails, position) : trails).map(trail => (
          <RadioRow
            key={trail.id}
            icon={ACTIVITY_ICONS[trail.activity]}
            title={trail.name}
            subtitle={describeDistanceAndGain(trail, locale)}
            isSelected={trail.id === trailId}
            onPress={() => selectTrailId(trail.id)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
