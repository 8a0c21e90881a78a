import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectCatalog} from '../../Reducers/catalogSlice';
import {CatalogGate} from '../Common/CatalogGate';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {StateView} from '../Common/StateView';
import {DetailSkeleton} from './DetailSkeleton';

/** Replaces a detail screen whose record is not in the catalog. A link can open one before the catalog loads. */
export function NotFoundScreen() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const hasCatalog = useSelector(selectCatalog) !== null;

  return (
    <Screen>
      <ScreenHeader
        title={hasCatalog ? t('withdrawn.title') : t('links.opening')}
      />
      <CatalogGate skeleton={<DetailSkeleton />}>
        <ScreenScroll>
          <StateView
            illustration={{scene: 'island', palette: 'morning'}}
            icon="help-circle-outline"
            title={t('withdrawn.heading')}
            message={t('withdrawn.message')}
            action={{label: t('withdrawn.action'), onPress: navigation.goBack}}
          />
        </ScreenScroll>
      </CatalogGate>
    </Screen>
  );
}
