import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectCatalogFailure,
  selectCatalogRefreshedAtMs,
  selectIsCatalogRefreshing,
} from '../../Reducers/catalogSlice';
import {
  refreshContent,
  selectIsOnline,
  selectNowMs,
} from '../../Reducers/deviceSlice';
import {selectRegion} from '../../Reducers/regionSelectors';
import {formatInstant} from '../../Services/formatting';
import {Notice} from './Notice';

/** Says when the content on screen was saved, while the phone is offline or refreshes fail. */
export function CatalogNotice({style}) {
  const {t, language} = useLocale();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const failure = useSelector(selectCatalogFailure);
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  const refreshedAtMs = useSelector(selectCatalogRefreshedAtMs);
  const nowMs = useSelector(selectNowMs);
  const {timeZone} = useSelector(selectRegion);
  if (isOnline && !failure) {
    return null;
  }

  return (
    <Notice
      icon="cloud-offline-outline"
      title={t(isOnline ? 'offline.refreshFailed' : 'offline.title')}
      message={t('offline.savedAt', {
        when: formatInstant(refreshedAtMs, {nowMs, timeZone, language}),
      })}
      action={{
        label: t('common.retry'),
        isBusy: isRefreshing,
        onPress: () => dispatch(refreshContent()),
      }}
      style={style}
    />
  );
}
