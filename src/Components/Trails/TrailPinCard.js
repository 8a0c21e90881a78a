import {useNavigation} from '@react-navigation/native';

import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {describeDistanceAndGain} from '../../Services/Tracks/trackText';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {RatingLabel} from '../Cards/RatingLabel';
import {PinCard} from '../Map/PinCard';
import {DifficultyBadge} from './DifficultyBadge';

export function TrailPinCard({pin}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const trail = pin.record;

  return (
    <PinCard
      pin={pin}
      categoryLabel={locale.t(`trails.activities.${trail.activity}`)}
      details={describeDistanceAndGain(trail, locale)}
      illustration={pickSceneIllustration(trail)}
      onPress={() =>
        navigation.navigate(ROUTES.TRAIL_DETAIL, {trailId: trail.id})
      }>
      <RatingLabel target={{targetType: 'trail', targetId: trail.id}} />
      <DifficultyBadge difficulty={trail.difficulty} />
    </PinCard>
  );
}
