import {useHasMapTiles} from '../../Hooks/useHasMapTiles';
import {useLocale} from '../../Hooks/useLocale';
import {isAccurateFix} from '../../Services/Tracks/fixFilter';
import {MapNotice} from '../Map/MapNotice';
import {MissingMapNotice} from '../Map/MissingMapNotice';

/** Says why the map is blank, or why guidance stands still. */
export function GuidanceNotices({point, fix, isWalk}) {
  const {t} = useLocale();
  const hasTiles = useHasMapTiles(point);

  return (
    <>
      {isWalk && <MissingMapNotice point={point} />}
      {!isWalk && !hasTiles && (
        <MapNotice
          icon="cloud-offline-outline"
          title={t('navigation.missingMap')}
          message={t('navigation.missingMapDetail')}
        />
      )}
      {fix && !isAccurateFix(fix) && (
        <MapNotice
          icon="mdi:crosshairs-question"
          title={t('recorder.signal.weak')}
          message={t('navigation.weakSignal')}
        />
      )}
    </>
  );
}
