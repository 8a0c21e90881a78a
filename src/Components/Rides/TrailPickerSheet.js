import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectLocalPosition} from '../../Reducers/regionSelectors';
import {selectTrails} from '../../Reducers/trailSelectors';
import {sortByDistance} from '../../Services/distance';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {ChoiceSheet} from '../Common/ChoiceSheet';

/** Picks a trail's id, nearest first, or null for none. Other props go to ChoiceSheet. */
export function TrailPickerSheet({trailId, ...sheetProps}) {
  const locale = useLocale();
  const {t} = locale;
  const trails = useSelector(selectTrails);
  const position = useSelector(selectLocalPosition);
  const options = [
    {value: null, title: t('rides.noTrail')},
    ...(position ? sortByDistance(trails, position) : trails).map(trail => ({
      value: trail.id,
      icon: ACTIVITY_ICONS[trail.activity],
      title: trail.name,
      subtitle: describeDistanceAndGain(trail, locale),
    })),
  ];

  return (
    <ChoiceSheet
      title={t('recorder.linkTrail')}
      options={options}
      value={trailId ?? null}
      {...sheetProps}
    />
  );
}
