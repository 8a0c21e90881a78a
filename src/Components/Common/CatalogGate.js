import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectCatalog,
  selectCatalogFailure,
  selectIsCatalogRefreshing,
} from '../../Reducers/catalogSlice';
import {refreshContent} from '../../Reducers/deviceSlice';
import {ScreenScroll} from './Screen';
import {ErrorView} from './StateView';

/** Shows `children` once there is a catalog; before that, `skeleton` or the cause of the failure. */
export function CatalogGate({skeleton, isCompact = false, children}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const catalog = useSelector(selectCatalog);
  const failure = useSelector(selectCatalogFailure);
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  if (catalog) {
    return children;
  }
  if (!failure) {
    return skeleton;
  }

  return (
    <ScreenScroll>
      <ErrorView
        title={t('offline.firstLoadFailed')}
        failure={failure}
        isCompact={isCompact}
        isRetrying={isRefreshing}
        onRetry={() => dispatch(refreshContent())}
      />
    </ScreenScroll>
  );
}
