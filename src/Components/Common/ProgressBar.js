import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {RADII} from '../../Theme/layout';

/** `progress` runs from 0 to 1. */
export function ProgressBar({label, progress}) {
  const {colors} = useTheme();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
      <View
        style={[
          styles.fill,
          {width: `${percent}%`, backgroundColor: colors.primary},
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: RADII.pill, overflow: 'hidden'},
  fill: {flex: 1, borderRadius: RADII.pill},
});
