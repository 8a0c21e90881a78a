import {useSelector} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {NoListings} from '../../Components/Listings/NoListings';
import {CamGrid} from '../../Components/Videos/CamGrid';
import {useLocale} from '../../Hooks/useLocale';
import {selectCams} from '../../Reducers/listingSelectors';

export function CamsScreen() {
  const {t} = useLocale();
  const cams = useSelector(selectCams);

  return (
    <Screen>
      <ScreenHeader title={t('cams.title')} subtitle={t('cams.subtitle')} />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <ScreenScroll refreshControl={<PullToRefresh />}>
          {cams.length > 0 ? (
            <CamGrid cams={cams} />
          ) : (
            <NoListings
              title={t('cams.emptyTitle')}
              scene="beach"
              icon="videocam-outline"
            />
          )}
        </ScreenScroll>
      </CatalogGate>
    </Screen>
  );
}
