import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectRegion} from '../../Reducers/regionSelectors';
import {ROUTES} from '../../Services/routeNames';
import {
  describeDistanceAndGain,
  formatRideDate,
  formatStopwatch,
} from '../../Services/Tracks/trackText';
import {SPACING} from '../../Theme/layout';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';
import {RideBadges} from './RideBadges';

export function RideRow({ride}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const {timeZone} = useSelector(selectRegion);
  const isNarrow = useIsNarrowScreen();
  const duration = (
    <Text variant="subheading">{formatStopwatch(ride.durationS)}</Text>
  );

  return (
    <Card
      onPress={() => navigation.push(ROUTES.RIDE_DETAIL, {rideId: ride.id})}
      style={styles.card}>
      <IconTile icon={ACTIVITY_ICONS[ride.activity]} color="trail" />
      <View style={styles.texts}>
        <Text variant="subheading" numberOfLines={3}>
          {ride.name}
        </Text>
        {isNarrow && duration}
        <Text variant="caption" color="textSecondary">
          {formatRideDate(ride, timeZone, locale.language)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeDistanceAndGain(ride, locale)}
        </Text>
        <RideBadges ride={ride} />
      </View>
      {!isNarrow && duration}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.md},
  texts: {flex: 1, gap: 2},
});
