import {useLocale} from '../../Hooks/useLocale';
import {ACTIVITIES} from '../../Services/Tracks/activities';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {Chip} from '../Common/Chip';

/** Chooses one activity. Place the chips in a ChipRow or ChipGroup. */
export function ActivityChips({value, onChange}) {
  const {t} = useLocale();

  return ACTIVITIES.map(activity => (
    <Chip
      key={activity}
      role="radio"
      label={t(`trails.activities.${activity}`)}
      icon={ACTIVITY_ICONS[activity]}
      iconColor="trail"
      isSelected={activity === value}
      onPress={() => onChange(activity)}
    />
  ));
}
