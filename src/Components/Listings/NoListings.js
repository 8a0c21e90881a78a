import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectIsCatalogRefreshing} from '../../Reducers/catalogSlice';
import {refreshContent} from '../../Reducers/deviceSlice';
import {StateView} from '../Common/StateView';

/** An empty list: of the filters when `onClearFilters` is given, and otherwise of the catalog. */
export function NoListings({title, scene, icon, onClearFilters}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const isRefreshing = useSelector(selectIsCatalogRefreshing);
  const content = onClearFilters
    ? {
        title: t('places.emptyTitle'),
        message: t('listings.noMatchMessage'),
        action: {label: t('places.clearFilters'), onPress: onClearFilters},
      }
    : {
        title,
        message: t('listings.emptyMessage'),
        action: {
          label: t('listings.refresh'),
          icon: 'refresh',
          isBusy: isRefreshing,
          onPress: () => dispatch(refreshContent()),
        },
      };

  return (
    <StateView
      illustration={{scene, palette: 'sunset'}}
      icon={icon}
      {...content}
    />
  );
}
