import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII} from '../../Theme/layout';

const HALF_PULSE_MS = 600;

/** Pulses the SkeletonBlocks inside it, and announces that content is loading. */
export function Skeleton({style, children}) {
  const {t} = useLocale();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: HALF_PULSE_MS}), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width,
  height = 14,
  borderRadius = RADII.pill,
  style,
}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        {width, height, borderRadius, backgroundColor: colors.skeleton},
        style,
      ]}
    />
  );
}
