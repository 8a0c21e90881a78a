import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectCatalog} from '../../Reducers/catalogSlice';
import {CatalogGate} from '../Common/CatalogGate';
import {Screen} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {UnavailableView} from '../Common/UnavailableView';
import {DetailSkeleton} from './DetailSkeleton';

/** Replaces a detail screen whose record is not in the catalog. A link can open one before the catalog loads. */
export function NotFoundScreen() {
  const {t} = useLocale();
  const hasCatalog = useSelector(selectCatalog) !== null;

  return (
    <Screen>
      <ScreenHeader
        title={hasCatalog ? t('withdrawn.title') : t('links.opening')}
      />
      <CatalogGate skeleton={<DetailSkeleton />}>
        <UnavailableView
          icon="help-circle-outline"
          title={t('withdrawn.heading')}
          message={t('withdrawn.message')}
        />
      </CatalogGate>
    </Screen>
  );
}
