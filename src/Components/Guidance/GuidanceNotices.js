import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useHasMapTiles} from '../../Hooks/useHasMapTiles';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectInstalledPacks} from '../../Reducers/packsSlice';
import {containsPoint} from '../../Services/Map/bounds';
import {isAccurateFix} from '../../Services/Tracks/fixFilter';
import {Badge} from '../Common/Badge';
import {MapNotice} from '../Map/MapNotice';
import {MissingMapNotice} from '../Map/MissingMapNotice';

/** It can be dismissed, because it would cover the route for the rest of the trail. */
function MissingTrailMapNotice({point}) {
  const {t} = useLocale();
  const [isDismissed, setIsDismissed] = useState(false);
  if (useHasMapTiles(point) || isDismissed) {
    return null;
  }

  return (
    <MapNotice
      icon="cloud-offline-outline"
      title={t('navigation.missingMap')}
      message={t('navigation.missingMapDetail')}
      action={{
        label: t('navigation.dismiss'),
        onPress: () => setIsDismissed(true),
      }}
    />
  );
}

/** Says whether the map at `point` works offline, and why guidance stands still. */
export function GuidanceNotices({point, fix, isWalk}) {
  const {t} = useLocale();
  const isNarrow = useIsNarrowScreen();
  const hasPack = useSelector(selectInstalledPacks).some(pack =>
    containsPoint(pack.bbox, point),
  );

  return (
    <>
      {isWalk ? (
        <MissingMapNotice point={point} />
      ) : (
        <MissingTrailMapNotice point={point} />
      )}
      {fix && !isAccurateFix(fix) && (
        <MapNotice
          icon="mdi:crosshairs-question"
          title={t('recorder.signal.weak')}
          message={t('navigation.weakSignal')}
        />
      )}
      {hasPack && !isNarrow && (
        <Badge
          tone="success"
          icon="checkmark-circle-outline"
          label={t('navigation.offlineMapReady')}
          style={styles.badge}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({badge: {alignSelf: 'flex-start'}});
