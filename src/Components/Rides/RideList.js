import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectRides} from '../../Reducers/ridesSlice';
import {ROUTES} from '../../Services/routeNames';
import {ActionBar} from '../Common/ActionBar';
import {PullToRefresh} from '../Common/PullToRefresh';
import {ScreenScroll} from '../Common/Screen';
import {ScreenList} from '../Common/ScreenList';
import {StateView} from '../Common/StateView';
import {RideRow} from './RideRow';

export function RideList() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const rides = useSelector(selectRides);

  return (
    <>
      {rides.length === 0 ? (
        <ScreenScroll refreshControl={<PullToRefresh />}>
          <StateView
            illustration={{scene: 'jungle_trail', palette: 'morning'}}
            icon="mdi:bike"
            title={t('rides.emptyTitle')}
            message={t('rides.emptyMessage')}
          />
        </ScreenScroll>
      ) : (
        <ScreenList
          data={rides}
          keyExtractor={ride => ride.id}
          renderItem={({item}) => <RideRow ride={item} />}
          refreshControl={<PullToRefresh />}
        />
      )}
      <ActionBar
        primaryAction={{
          label: t('rides.record'),
          icon: 'radio-button-on',
          onPress: () => navigation.navigate(ROUTES.RECORDER),
        }}
      />
    </>
  );
}
