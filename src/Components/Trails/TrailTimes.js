import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectRides} from '../../Reducers/ridesSlice';
import {ROUTES} from '../../Services/routeNames';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {RideRow} from '../Rides/RideRow';

export function TrailTimes({trail}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const rides = useSelector(selectRides).filter(
    ride => ride.trailId === trail.id,
  );

  return (
    <Section
      title={t('trails.myTimes')}
      actionLabel={t('recorder.title')}
      onAction={() =>
        navigation.navigate(ROUTES.RECORDER, {
          activity: trail.activity,
          trailId: trail.id,
        })
      }>
      {rides.length === 0 && (
        <Text color="textSecondary">{t('trails.noTimes')}</Text>
      )}
      {rides.map(ride => (
        <RideRow key={ride.id} ride={ride} />
      ))}
    </Section>
  );
}
