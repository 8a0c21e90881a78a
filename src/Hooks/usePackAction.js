import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';

import {downloadPack, selectPack} from '../Reducers/packsSlice';
import {showToast} from '../Reducers/toastSlice';
import {formatSize} from '../Services/Packs/formatSize';
import {ROUTES} from '../Services/routeNames';
import {useLocale} from './useLocale';
import {usePackListPolling} from './usePackListPolling';

/** Returns the `pack`, which is undefined until the server lists it, and Button's props for it. */
export function usePackAction(packId) {
  const locale = useLocale();
  const {t} = locale;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const pack = useSelector(state => selectPack(state, packId));
  usePackListPolling(listedPack => listedPack.id === packId);

  const download = () => dispatch(downloadPack(packId));
  const openPacks = () => navigation.navigate(ROUTES.OFFLINE_PACKS);

  function buildAction() {
    switch (pack?.state) {
      case undefined:
        return {
          label: t('packs.download'),
          icon: 'download-outline',
          onPress: () =>
            dispatch(showToast({textKey: 'trails.packUnavailable'})),
        };
      case 'queued':
      case 'downloading':
        return {
          label: t('packs.states.downloading', {
            percent: Math.round(pack.progress * 100),
          }),
          onPress: openPacks,
        };
      case 'ready':
        return {
          label: t('packs.states.ready'),
          icon: 'checkmark-circle-outline',
          onPress: openPacks,
        };
      case 'failed':
        return {
          label: t('common.tryAgain'),
          icon: 'refresh',
          onPress: download,
        };
      case 'outdated':
        return {
          label: t('trails.updateMap'),
          icon: 'download-outline',
          onPress: download,
        };
      default:
        return {
          label: `${t('packs.download')} · ${formatSize(pack.sizeBytes, locale)}`,
          accessibilityLabel: t('trails.downloadForOffline', {
            size: formatSize(pack.sizeBytes, locale),
          }),
          icon: 'download-outline',
          onPress: download,
        };
    }
  }

  return {pack, action: buildAction()};
}
