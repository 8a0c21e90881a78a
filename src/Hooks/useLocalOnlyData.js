import {useSelector} from 'react-redux';
import {selectHasChatDrafts} from '../Reducers/chatsSlice';
import {selectImportedRoutes} from '../Reducers/importedRoutesSlice';
import {selectUnsentCount} from '../Reducers/outboxSlice';
import {selectHasPostDrafts} from '../Reducers/postDraftsSlice';
import {selectHasUnsavedRide} from '../Reducers/recordingSlice';
import {useLocale} from './useLocale';

/** Returns one label per kind of member data that the server lacks, and that a sign-out erases. */
export function useLocalOnlyData() {
  const {t} = useLocale();
  const hasUnsavedRide = useSelector(selectHasUnsavedRide);
  const routeCount = useSelector(selectImportedRoutes).length;
  const unsentCount = useSelector(selectUnsentCount);
  const hasDrafts = useSelector(
    state => selectHasPostDrafts(state) || selectHasChatDrafts(state),
  );

  return [
    hasUnsavedRide && t('account.unsavedRide'),
    routeCount > 0 && t('account.importedRoutes', {count: routeCount}),
    unsentCount > 0 && t('account.unsent', {count: unsentCount}),
    hasDrafts && t('account.drafts'),
  ].filter(Boolean);
}
