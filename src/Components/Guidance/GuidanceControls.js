import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useRecorder} from '../../Hooks/useRecorder';
import {ROUTES} from '../../Services/routeNames';
import {Chip} from '../Common/Chip';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {FollowButton} from '../Map/FollowButton';

const RECORDING_ICONS = {
  none: {icon: 'radio-button-on', color: 'danger'},
  recording: {icon: 'ellipse', color: 'danger'},
  paused: {icon: 'pause', color: 'accentText'},
  interrupted: {icon: 'pause', color: 'accentText'},
};

function RecordButton({recording, onPress}) {
  const {t} = useLocale();
  const isNarrow = useIsNarrowScreen();
  const {icon, color} = RECORDING_ICONS[recording?.status ?? 'none'];
  const label = recording
    ? t(`recorder.statuses.${recording.status}`)
    : t('recorder.title');

  return isNarrow ? (
    <IconButton variant="floating" label={label} onPress={onPress}>
      <Icon name={icon} size={22} color={color} />
    </IconButton>
  ) : (
    <Chip
      icon={icon}
      iconColor={color}
      label={label}
      onPress={onPress}
      style={styles.chip}
    />
  );
}

/** The buttons over the map. Without `rideDetails`, `{activity, trailId}`, no recording can start. */
export function GuidanceControls({rideDetails, voice, camera}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {recording, start} = useRecorder();

  return (
    <>
      {(recording || rideDetails) && (
        <RecordButton
          recording={recording}
          onPress={() =>
            recording
              ? navigation.navigate(ROUTES.RECORDER)
              : start(rideDetails)
          }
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
      <FollowButton camera={camera} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: {flexShrink: 1},
  spacer: {flex: 1, pointerEvents: 'none'},
});
