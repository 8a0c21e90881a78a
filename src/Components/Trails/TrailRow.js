import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {useAreaName} from '../../Hooks/useAreaName';
import {useLocale} from '../../Hooks/useLocale';
import {selectInstalledPacksById} from '../../Reducers/packsSlice';
import {formatDuration, joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {RowCard} from '../Cards/RowCard';
import {Badge} from '../Common/Badge';
import {DifficultyBadge} from './DifficultyBadge';

/** `onOpen` runs before the detail opens. */
export function TrailRow({
  trail,
  illustration = pickSceneIllustration(trail),
  onOpen,
}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const areaName = useAreaName(trail.areaId);
  const isDownloaded = trail.packId in useSelector(selectInstalledPacksById);

  function handlePress() {
    onOpen?.();
    navigation.navigate(ROUTES.TRAIL_DETAIL, {trailId: trail.id});
  }

  return (
    <RowCard
      title={trail.name}
      subtitle={joinDetails(t(`trails.activities.${trail.activity}`), areaName)}
      details={describeDistanceAndGain(trail, locale)}
      illustration={illustration}
      target={{targetType: 'trail', targetId: trail.id}}
      onPress={handlePress}>
      <DifficultyBadge difficulty={trail.difficulty} />
      <Badge
        icon="time-outline"
        label={formatDuration(trail.typicalMinutes, locale)}
      />
      {isDownloaded && (
        <Badge
          tone="success"
          icon="checkmark-circle"
          label={t('packs.states.ready')}
        />
      )}
    </RowCard>
  );
}
