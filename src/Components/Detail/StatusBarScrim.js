import {useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {useTheme} from '../../Hooks/useTheme';

/** Darkens the top of a cover, so that a light status bar is legible on any picture. */
export function StatusBarScrim() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const gradientId = useId();

  return (
    <View aria-hidden style={[styles.scrim, {height: 2 * insets.top}]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.headerStart} stopOpacity={0.6} />
            <Stop offset="1" stopColor={colors.headerStart} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
});
