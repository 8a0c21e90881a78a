import {StackActions, useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {selectSunTimes, selectTimeOfDay} from '../../Reducers/regionSelectors';
import {formatClockTime, joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {FeatureCard} from './FeatureCard';

/** With `origin`, this is the compact card that gives the distance from another place. */
export function PlaceCard({place, illustration, origin}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const summary = usePlaceSummary(place, origin);
  const timeOfDay = useSelector(selectTimeOfDay);
  const {sunsetMinute} = useSelector(selectSunTimes);
  const isSunsetSpot =
    timeOfDay === 'sunset' && ['beach', 'viewpoint'].includes(place.category);
  const hoursTag = summary.openState === 'open' && summary.openText.summary;

  const sizeProps = origin
    ? {
        isCompact: true,
        details: joinDetails(summary.categoryLabel, summary.distance),
      }
    : {
        details: joinDetails(
          summary.categoryLabel,
          summary.areaName,
          summary.distance,
        ),
        tag: isSunsetSpot
          ? t('explore.sunsetAt', {time: formatClockTime(sunsetMinute)})
          : hoursTag,
        target: {targetType: 'place', targetId: place.id},
      };

  return (
    <FeatureCard
      title={summary.name}
      photo={place.photos?.[0]}
      illustration={illustration}
      onPress={() =>
        navigation.dispatch(
          StackActions.push(ROUTES.PLACE_DETAIL, {placeId: place.id}),
        )
      }
      {...sizeProps}
    />
  );
}
