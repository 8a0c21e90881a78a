import {useNavigation} from '@react-navigation/native';
import {useHasMapTiles} from '../../Hooks/useHasMapTiles';
import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {MapNotice} from './MapNotice';

/** Explains a blank map: there is no signal and no pack for `point`. */
export function MissingMapNotice({point}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  if (useHasMapTiles(point)) {
    return null;
  }

  return (
    <MapNotice
      icon="cloud-offline-outline"
      title={t('map.missingTitle')}
      message={t('map.missingMessage')}
      action={{
        label: t('map.missingAction'),
        onPress: () => navigation.navigate(ROUTES.OFFLINE_PACKS),
      }}
    />
  );
}
