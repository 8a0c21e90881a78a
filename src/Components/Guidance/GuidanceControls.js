import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useRecorder} from '../../Hooks/useRecorder';
import {ROUTES} from '../../Services/routeNames';
import {MIN_TARGET_SIZE} from '../../Theme/layout';
import {Chip} from '../Common/Chip';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';

/** The buttons over the map. Without `rideDetails`, `{activity, trailId}`, no recording can start. */
export function GuidanceControls({rideDetails, voice, onLocate}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {recording, start} = useRecorder();

  return (
    <>
      {(recording || rideDetails) && (
        <Chip
          icon={recording ? 'ellipse' : 'radio-button-on'}
          iconColor={
            recording && recording.status !== 'recording'
              ? 'accentText'
              : 'danger'
          }
          label={
            recording
              ? t(`recorder.statuses.${recording.status}`)
              : t('recorder.title')
          }
          onPress={() =>
            recording
              ? navigation.navigate(ROUTES.RECORDER)
              : start(rideDetails)
          }
          style={styles.chip}
        />
      )}
      <View style={styles.spacer} />
      {voice.isAvailable && (
        <IconButton
          variant="floating"
          icon={voice.isMuted ? 'volume-mute-outline' : 'volume-high-outline'}
          label={
            voice.isMuted ? t('speech.unmuteTurns') : t('speech.muteTurns')
          }
          onPress={voice.toggleMute}
        />
      )}
      <IconButton
        variant="floating"
        label={t('emergency.title')}
        onPress={() => navigation.navigate(ROUTES.EMERGENCY)}>
        <Icon name="medkit" size={22} color="danger" />
      </IconButton>
      <IconButton
        variant="floating"
        icon="locate-outline"
        label={t('navigation.follow')}
        onPress={onLocate}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {minHeight: MIN_TARGET_SIZE, flexShrink: 1},
  spacer: {flex: 1, pointerEvents: 'none'},
});
