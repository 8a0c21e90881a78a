import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectInstalledPacks} from '../../Reducers/packsSlice';
import {formatSize} from '../../Services/Packs/formatSize';
import {ROUTES} from '../../Services/routeNames';
import {ListRow} from '../Common/ListRow';

export function OfflinePacksRow() {
  const locale = useLocale();
  const navigation = useNavigation();
  const byteCount = useSelector(selectInstalledPacks).reduce(
    (sum, pack) => sum + pack.unpackedSizeBytes,
    0,
  );

  return (
    <ListRow
      icon="download-outline"
      title={locale.t('packs.title')}
      value={byteCount > 0 && formatSize(byteCount, locale)}
      onPress={() => navigation.navigate(ROUTES.OFFLINE_PACKS)}
    />
  );
}
