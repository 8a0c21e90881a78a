import {useState} from 'react';
import {useSelector} from 'react-redux';

import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {IconButton} from '../../Components/Common/IconButton';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {NoListings} from '../../Components/Listings/NoListings';
import {TrailFilters} from '../../Components/Trails/TrailFilters';
import {TrailRow} from '../../Components/Trails/TrailRow';
import {useLocale} from '../../Hooks/useLocale';
import {selectTrails} from '../../Reducers/trailSelectors';
import {ROUTES} from '../../Services/routeNames';
import {EMPTY_TRAIL_FILTERS, filterTrails} from '../../Services/Tracks/trails';

export function TrailsScreen({navigation}) {
  const {t} = useLocale();
  const [filters, setFilters] = useState(EMPTY_TRAIL_FILTERS);
  const allTrails = useSelector(selectTrails);
  const trails = filterTrails(allTrails, filters);

  return (
    <Screen>
      <ScreenHeader
        title={t('trails.title')}
        trailing={
          <>
            <IconButton
              variant="header"
              icon="document-attach-outline"
              label={t('gpx.title')}
              onPress={() =>
                navigation.navigate(ROUTES.RIDES, {section: 'imported'})
              }
            />
            <IconButton
              variant="header"
              icon="radio-button-on"
              label={t('rides.record')}
              onPress={() => navigation.navigate(ROUTES.RECORDER)}
            />
          </>
        }
      />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <TrailFilters
          filters={filters}
          matchCount={trails.length}
          onChange={setFilters}
        />
        {trails.length === 0 ? (
          <ScreenScroll refreshControl={<PullToRefresh />}>
            <NoListings
              title={t('trails.emptyTitle')}
              scene="jungle_trail"
              icon="mdi:hiking"
              onClearFilters={
                allTrails.length > 0 && (() => setFilters(EMPTY_TRAIL_FILTERS))
              }
            />
          </ScreenScroll>
        ) : (
          <ScreenList
            scrollResetKey={filters}
            data={trails}
            keyExtractor={trail => trail.id}
            renderItem={({item}) => <TrailRow trail={item} />}
            refreshControl={<PullToRefresh />}
          />
        )}
      </CatalogGate>
    </Screen>
  );
}
