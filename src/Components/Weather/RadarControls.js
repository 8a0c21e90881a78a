import {StyleSheet, View} from 'react-native';
import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {RADAR_COLORS} from '../../Theme/weatherTheme';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';

function Legend() {
  const {t} = useLocale();

  return (
    <View style={styles.row}>
      <Text variant="caption" color="textSecondary">
        {t('radar.light')}
      </Text>
      <View style={styles.scale}>
        {RADAR_COLORS.map(color => (
          <View key={color} style={[styles.fill, {backgroundColor: color}]} />
        ))}
      </View>
      <Text variant="caption" color="textSecondary">
        {t('radar.heavy')}
      </Text>
    </View>
  );
}

/** `playback` comes from useFramePlayback. */
export function RadarControls({frames, playback}) {
  const {t} = useLocale();
  const {colors} = useTheme();
  const formatTime = useInstantFormatter();
  const {frameIndex, isPlaying, togglePlaying, stepBy} = playback;

  return (
    <>
      <View style={styles.row}>
        <IconButton
          variant="primary"
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'radar.pause' : 'radar.play')}
          onPress={togglePlaying}
        />
        <View style={styles.timeline}>
          <Text variant="subheading" role="timer">
            {formatTime(frames[frameIndex].time)}
          </Text>
          <View style={styles.ticks}>
            {frames.map((frame, index) => (
              <View
                key={frame.time}
                style={[
                  styles.tick,
                  {
                    backgroundColor:
                      index <= frameIndex ? colors.primary : colors.border,
                  },
                ]}
              />
            ))}
          </View>
        </View>
        <IconButton
          icon="play-skip-back-outline"
          label={t('radar.earlier')}
          onPress={() => stepBy(-1)}
        />
        <IconButton
          icon="play-skip-forward-outline"
          label={t('radar.later')}
          onPress={() => stepBy(1)}
        />
      </View>
      <Legend />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  fill: {flex: 1},
  timeline: {flex: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs},
  ticks: {flexDirection: 'row', gap: 2},
  tick: {flex: 1, height: 4, borderRadius: RADII.pill},
  scale: {
    flex: 1,
    height: 8,
    flexDirection: 'row',
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
