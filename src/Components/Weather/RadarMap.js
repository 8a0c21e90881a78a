import {useSelector} from 'react-redux';
import {useFramePlayback} from '../../Hooks/useFramePlayback';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {selectNowMs} from '../../Reducers/deviceSlice';
import {selectRegion} from '../../Reducers/regionSelectors';
import {MS_PER_MINUTE} from '../../Services/localTime';
import {getBoundsAround} from '../../Services/Map/bounds';
import {getDisplayName} from '../../Services/names';
import {Notice} from '../Common/Notice';
import {Text} from '../Common/Text';
import {MapScreenLayout} from '../Map/MapScreenLayout';
import {RadarControls} from './RadarControls';
import {ReportOrigin} from './ReportOrigin';

const SPAN_M = 55000;
const STALE_AGE_MS = 45 * MS_PER_MINUTE;

export function RadarMap({radar}) {
  const {t, language} = useLocale();
  const formatTime = useInstantFormatter();
  const region = useSelector(selectRegion);
  const nowMs = useSelector(selectNowMs);
  const playback = useFramePlayback(radar.frames.length);
  const latestTime = radar.frames.at(-1).time;

  return (
    <MapScreenLayout
      focusPoint={region}
      mapProps={{
        label: t('radar.mapLabel', {region: getDisplayName(region, language)}),
        initialBounds: getBoundsAround(region, SPAN_M),
        overlayTileUrl: radar.frames[playback.frameIndex].tileUrl,
      }}>
      <Text variant="heading" role="heading">
        {t('radar.title')}
      </Text>
      {nowMs - Date.parse(latestTime) > STALE_AGE_MS && (
        <Notice
          icon="time-outline"
          title={t('radar.staleTitle')}
          message={t('radar.latestFrame', {when: formatTime(latestTime)})}
        />
      )}
      <RadarControls frames={radar.frames} playback={playback} />
      <ReportOrigin report={radar} />
    </MapScreenLayout>
  );
}
