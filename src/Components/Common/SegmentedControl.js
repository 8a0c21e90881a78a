import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const TRACK_PADDING = 2;
// The system's own control does not scale at all; both enlarge a label on a long press.
const MAX_LABEL_SCALE = 1.4;
export const SEGMENT_VARIANTS = {
  header: {
    track: 'headerControl',
    thumb: 'onHeader',
    selectedText: 'headerStart',
    text: 'onHeader',
  },
  plain: {
    track: 'surfaceMuted',
    thumb: 'primaryStrong',
    selectedText: 'onPrimary',
    text: 'textSecondary',
  },
};

/** Switches between a few views. `options` are `{value, label}`. */
export function SegmentedControl({
  options,
  value,
  onChange,
  variant = 'plain',
}) {
  const {colors} = useTheme();
  const {track, thumb, selectedText, text} = SEGMENT_VARIANTS[variant];

  return (
    <View
      role="tablist"
      style={[styles.track, {backgroundColor: colors[track]}]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && {backgroundColor: colors[thumb]},
            ]}>
            <Text
              variant="label"
              color={isSelected ? selectedText : text}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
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
  segment: {
    flexGrow: 1,
    minWidth: '25%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.sheet - TRACK_PADDING,
  },
});
