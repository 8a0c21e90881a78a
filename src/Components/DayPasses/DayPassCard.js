import {useNavigation} from '@react-navigation/native';
import {useAreaName} from '../../Hooks/useAreaName';
import {useVenuePhotos} from '../../Hooks/useVenuePhotos';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {pickDayPassIllustration} from '../../Theme/listingTheme';
import {FeatureCard} from '../Cards/FeatureCard';
import {RowCard} from '../Cards/RowCard';
import {DayPassPrice} from './DayPassPrice';

function useCardProps(dayPass, onOpen) {
  const navigation = useNavigation();
  const photos = useVenuePhotos(dayPass.venue);

  return {
    title: dayPass.venue.name,
    photo: photos?.[0],
    illustration: pickDayPassIllustration(dayPass),
    target: {targetType: 'daypass', targetId: dayPass.id},
    children: <DayPassPrice dayPass={dayPass} />,
    onPress() {
      onOpen?.();
      navigation.navigate(ROUTES.DAY_PASS_DETAIL, {dayPassId: dayPass.id});
    },
  };
}

export function DayPassCard({dayPass}) {
  const areaName = useAreaName(dayPass.venue.areaId);

  return (
    <FeatureCard
      {...useCardProps(dayPass)}
      details={joinDetails(areaName, dayPass.title)}
    />
  );
}

/** `onOpen` runs before the detail screen opens. */
export function DayPassRow({dayPass, onOpen}) {
  const areaName = useAreaName(dayPass.venue.areaId);

  return (
    <RowCard
      {...useCardProps(dayPass, onOpen)}
      subtitle={dayPass.title}
      details={joinDetails(areaName, dayPass.inclusions.join(', '))}
    />
  );
}
