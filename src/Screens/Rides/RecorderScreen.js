import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {Badge} from '../../Components/Common/Badge';
import {IconButton} from '../../Components/Common/IconButton';
import {FollowButton} from '../../Components/Map/FollowButton';
import {MapLocationPrompt, MapNotice} from '../../Components/Map/MapNotice';
import {MapPanelLayout} from '../../Components/Map/MapPanelLayout';
import {MissingMapNotice} from '../../Components/Map/MissingMapNotice';
import {RecorderControls} from '../../Components/Recorder/RecorderControls';
import {RecorderHeading} from '../../Components/Recorder/RecorderHeading';
import {buildRecorderLayers} from '../../Components/Recorder/recorderLayers';
import {RecorderMetrics} from '../../Components/Recorder/RecorderMetrics';
import {useFix} from '../../Hooks/useFix';
import {useFollowCamera} from '../../Hooks/useFollowCamera';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectLiveTrack,
  selectLoadedRecording,
} from '../../Reducers/liveTrackSlice';
import {changeRecording} from '../../Reducers/recordingSlice';
import {selectRegion} from '../../Reducers/regionSelectors';
import {selectRides} from '../../Reducers/ridesSlice';
import {selectTrail} from '../../Reducers/trailSelectors';
import {getBoundsAround} from '../../Services/Map/bounds';
import {RADII, SPACING} from '../../Theme/layout';

const REGION_SPAN_M = 30000;

/** Route params, both optional: the `activity` and `trailId` of a new recording. */
export function RecorderScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const fix = useFix();
  const region = useSelector(selectRegion);
  const camera = useFollowCamera(fix, getBoundsAround(region, REGION_SPAN_M));
  const recording = useSelector(selectLoadedRecording);
  const track = useSelector(selectLiveTrack);
  const lastActivity = useSelector(selectRides)[0]?.activity ?? 'hike';
  const [newDetails, setNewDetails] = useState({
    activity: lastActivity,
    trailId: null,
    ...params,
  });
  const details = recording ?? newDetails;
  const trail = useSelector(state => selectTrail(state, details.trailId));
  const isRunning = recording?.status === 'recording';

  function changeDetails(changes) {
    setNewDetails({...newDetails, ...changes});
    if (recording) {
      dispatch(changeRecording(changes));
    }
  }

  return (
    <MapPanelLayout
      mapProps={{
        label: t('map.labels.recorder'),
        ...camera.mapProps,
        ...buildRecorderLayers({track: recording && track, trail, fix}),
      }}
      top={
        <View style={styles.buttons}>
          <IconButton
            variant="floating"
            icon="chevron-down"
            label={t('common.close')}
            onPress={navigation.goBack}
          />
          {recording && (
            <Badge
              tone={isRunning ? 'danger' : 'warning'}
              icon={isRunning ? 'ellipse' : 'pause'}
              label={t(`recorder.statuses.${recording.status}`)}
              style={styles.status}
            />
          )}
          <FollowButton camera={camera} />
        </View>
      }
      notices={
        <>
          <MapLocationPrompt message={t('recorder.locationBenefit')} />
          {recording?.status === 'interrupted' && (
            <MapNotice
              tone="success"
              icon="shield-checkmark-outline"
              title={t('recorder.notices.interrupted')}
              message={t('recorder.recovered')}
            />
          )}
          <MissingMapNotice point={fix ?? region} />
        </>
      }
      footer={
        <RecorderControls details={details} onChangeDetails={changeDetails} />
      }>
      <RecorderHeading
        details={details}
        fix={fix}
        onChangeDetails={changeDetails}
      />
      <RecorderMetrics recording={recording} fix={fix} />
    </MapPanelLayout>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  status: {
    minHeight: 36,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
