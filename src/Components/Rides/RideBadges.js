import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectRides} from '../../Reducers/ridesSlice';
import {selectTrail} from '../../Reducers/trailSelectors';
import {findBestRide} from '../../Services/Tracks/trails';
import {Badge} from '../Common/Badge';

export function RideBadges({ride}) {
  const {t} = useLocale();
  const trail = useSelector(state => selectTrail(state, ride.trailId));
  const rides = useSelector(selectRides);
  const isBest = Boolean(trail) && findBestRide(trail, rides)?.id === ride.id;

  if (!isBest && ride.synced && !ride.failure) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {isBest && (
        <Badge
          tone="warning"
          icon="trophy-outline"
          label={t('rides.bestTime')}
        />
      )}
      {ride.failure && (
        <Badge
          tone="danger"
          icon="alert-circle-outline"
          label={t('rides.refused')}
        />
      )}
      {!ride.synced && !ride.failure && (
        <Badge icon="cloud-upload-outline" label={t('rides.waiting')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2},
});
