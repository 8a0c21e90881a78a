import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {SEGMENT_VARIANTS, Segment, TRACK_PADDING} from './Segment';

// The system's own control does not scale at all; both enlarge a label on a long press.
const MAX_LABEL_SCALE = 1.4;

/** Switches between a few views. `options` are `{value, label}`. */
export function SegmentedControl({
  options,
  value,
  onChange,
  variant = 'plain',
}) {
  const {colors} = useTheme();
  const {track} = SEGMENT_VARIANTS[variant];

  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors[track]}]}>
      {options.map(option => (
        <Segment
          key={option.value}
          label={option.label}
          variant={variant}
          isSelected={option.value === value}
          maxLabelScale={MAX_LABEL_SCALE}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: RADII.sheet,
  },
  segment: {minWidth: '25%', paddingHorizontal: SPACING.sm},
});
