import {useSelector} from 'react-redux';
import {BusLineCard} from '../../Components/Buses/BusLineCard';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ListingList} from '../../Components/Listings/ListingList';
import {NoListings} from '../../Components/Listings/NoListings';
import {useLocale} from '../../Hooks/useLocale';
import {selectBusLines} from '../../Reducers/listingSelectors';
import {selectLocalTime, selectRegion} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';

export function BusesScreen() {
  const {t, language} = useLocale();
  const lines = useSelector(selectBusLines);
  const {minute} = useSelector(selectLocalTime);
  const region = getDisplayName(useSelector(selectRegion), language);

  return (
    <Screen>
      <ScreenHeader
        title={t('buses.title')}
        subtitle={t('buses.subtitle', {time: formatClockTime(minute), region})}
      />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <ListingList
          data={lines}
          renderItem={({item}) => <BusLineCard line={item} />}
          ListEmptyComponent={
            <NoListings
              title={t('buses.emptyTitle')}
              scene="old_town"
              icon="bus-outline"
            />
          }
        />
      </CatalogGate>
    </Screen>
  );
}
