import {useState} from 'react';
import {useSelector} from 'react-redux';
import {SyncNotice} from '../../Components/Account/SyncNotice';
import {Button} from '../../Components/Common/Button';
import {Notice} from '../../Components/Common/Notice';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {Text} from '../../Components/Common/Text';
import {BudgetList} from '../../Components/Money/BudgetList';
import {FirstTripIntro} from '../../Components/Plan/FirstTripIntro';
import {StarterIdeas} from '../../Components/Plan/StarterIdeas';
import {TripCard} from '../../Components/Plan/TripCard';
import {useLocale} from '../../Hooks/useLocale';
import {selectItineraries} from '../../Reducers/itinerariesSlice';
import {selectToday} from '../../Reducers/regionSelectors';
import {parseIsoDate} from '../../Services/localTime';
import {MAX_ITINERARY_COUNT} from '../../Services/Plan/choices';
import {ROUTES} from '../../Services/routeNames';

const renderTrip = itinerary => (
  <TripCard key={itinerary.id} itinerary={itinerary} />
);

function TripList({navigation}) {
  const {t} = useLocale();
  const itineraries = useSelector(selectItineraries);
  const today = useSelector(selectToday);
  const hasEnded = ({endDate}) => parseIsoDate(endDate) < today;
  const pastTrips = itineraries.filter(hasEnded).reverse();

  return (
    <ScreenScroll refreshControl={<PullToRefresh />}>
      <SyncNotice />
      {itineraries.length === 0 && <FirstTripIntro />}
      {itineraries.filter(itinerary => !hasEnded(itinerary)).map(renderTrip)}
      {itineraries.length < MAX_ITINERARY_COUNT ? (
        <>
          <Button
            icon="add"
            label={t('plan.startTrip')}
            onPress={() => navigation.navigate(ROUTES.TRIP_FORM)}
          />
          <StarterIdeas />
        </>
      ) : (
        <Notice
          icon="albums-outline"
          title={t('plan.limitTitle', {max: MAX_ITINERARY_COUNT})}
          message={t('plan.limitMessage')}
        />
      )}
      {pastTrips.length > 0 && (
        <Text variant="heading" role="heading">
          {t('plan.pastTrips')}
        </Text>
      )}
      {pastTrips.map(renderTrip)}
    </ScreenScroll>
  );
}

export function PlanScreen({navigation}) {
  const {t} = useLocale();
  const [section, setSection] = useState('trips');
  const sections = [
    {value: 'trips', label: t('budget.tripsTab')},
    {value: 'budget', label: t('budget.title')},
  ];

  return (
    <Screen>
      <ScreenHeader title={t('plan.title')} leading={null}>
        <SegmentedControl
          variant="header"
          options={sections}
          value={section}
          onChange={setSection}
        />
      </ScreenHeader>
      {section === 'trips' ? (
        <TripList navigation={navigation} />
      ) : (
        <BudgetList />
      )}
    </Screen>
  );
}
