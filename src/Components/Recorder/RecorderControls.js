import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {useRecorder} from '../../Hooks/useRecorder';
import {selectLocationPermission} from '../../Reducers/deviceSlice';
import {selectLiveStatistics} from '../../Reducers/liveTrackSlice';
import {ROUTES} from '../../Services/routeNames';
import {MIN_RIDE_DISTANCE_M} from '../../Services/Tracks/recording';
import {ConfirmSheet} from '../Common/ConfirmSheet';
import {TrailPickerSheet} from '../Rides/TrailPickerSheet';
import {RoundControl} from './RoundControl';

/** `details` are the `activity` and `trailId` of the recording, or of the one to start. */
export function RecorderControls({details, onChangeDetails}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {recording, start, pause, resume, discard} = useRecorder();
  const {distanceM} = useSelector(selectLiveStatistics);
  const isLocationOff = useSelector(selectLocationPermission) !== 'granted';
  const [visibleSheet, setVisibleSheet] = useState(null);
  const closeSheet = () => setVisibleSheet(null);

  function getMainControl() {
    if (!recording) {
      return {
        icon: 'play',
        label: t('recorder.start'),
        isDisabled: isLocationOff,
        onPress: () => start(details),
      };
    }
    return recording.status === 'recording'
      ? {icon: 'pause', label: t('recorder.pause'), onPress: pause}
      : {
          icon: 'play',
          label: t('recorder.resume'),
          isDisabled: isLocationOff,
          onPress: resume,
        };
  }

  function finish() {
    pause();
    if (distanceM < MIN_RIDE_DISTANCE_M) {
      setVisibleSheet('tooShort');
    } else {
      navigation.navigate(ROUTES.SAVE_RIDE);
    }
  }

  return (
    <View style={styles.controls}>
      <RoundControl
        icon="trail-sign-outline"
        label={t('recorder.linkTrail')}
        onPress={() => setVisibleSheet('trail')}
      />
      <RoundControl isMain {...getMainControl()} />
      <RoundControl
        icon="stop"
        label={t('recorder.finish')}
        isDisabled={!recording}
        onPress={finish}
      />
      <TrailPickerSheet
        isVisible={visibleSheet === 'trail'}
        trailId={details.trailId}
        onChange={trailId => onChangeDetails({trailId})}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'tooShort'}
        title={t('recorder.tooShort')}
        message={t('recorder.tooShortMessage', {minimum: MIN_RIDE_DISTANCE_M})}
        confirmLabel={t('recorder.discard')}
        cancelLabel={t('recorder.keep')}
        onConfirm={discard}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {flexDirection: 'row'},
});
