import {useState} from 'react';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {EventAgenda} from '../../Components/Events/EventAgenda';
import {EventFilterBar} from '../../Components/Events/EventFilterBar';
import {NoListings} from '../../Components/Listings/NoListings';
import {useLocale} from '../../Hooks/useLocale';
import {EMPTY_EVENT_FILTERS} from '../../Services/events';

export function EventsScreen() {
  const {t} = useLocale();
  const [filters, setFilters] = useState(EMPTY_EVENT_FILTERS);
  const isFiltered = Object.values(filters).some(Boolean);

  return (
    <Screen>
      <ScreenHeader title={t('events.title')}>
        <SegmentedControl
          variant="header"
          options={[
            {value: null, label: t('events.upcoming')},
            {value: 'today', label: t('days.today')},
            {value: 'weekend', label: t('events.weekend')},
          ]}
          value={filters.period}
          onChange={period => setFilters({...filters, period})}
        />
      </ScreenHeader>
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <EventFilterBar filters={filters} onChange={setFilters} />
        <EventAgenda
          filters={filters}
          emptyView={
            <NoListings
              title={t('events.emptyTitle')}
              scene="night_market"
              icon="calendar-outline"
              onClearFilters={
                isFiltered && (() => setFilters(EMPTY_EVENT_FILTERS))
              }
            />
          }
        />
      </CatalogGate>
    </Screen>
  );
}
