import {StyleSheet} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, RADII} from '../../Theme/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

export const TRACK_PADDING = 2;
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

/** One tab on a track. Without `maxLabelScale`, its label grows like any other. */
export function Segment({
  label,
  variant,
  isSelected,
  maxLabelScale,
  onPress,
  style,
}) {
  const {colors} = useTheme();
  const {thumb, selectedText, text} = SEGMENT_VARIANTS[variant];

  return (
    <Touchable
      role="tab"
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[
        styles.segment,
        isSelected && {backgroundColor: colors[thumb]},
        style,
      ]}>
      <Text
        variant="label"
        color={isSelected ? selectedText : text}
        align="center"
        maxFontSizeMultiplier={maxLabelScale}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    borderRadius: RADII.sheet - TRACK_PADDING,
  },
});
