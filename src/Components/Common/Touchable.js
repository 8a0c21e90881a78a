import {Pressable} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_TIMING = {duration: 100};

/** A button that shrinks and dims while it is pressed. */
export function Touchable({role = 'button', style, onPress, ...props}) {
  const pressProgress = useSharedValue(0);
  const pressedStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.15 * pressProgress.get(),
    transform: [{scale: 1 - 0.03 * pressProgress.get()}],
  }));

  return (
    <AnimatedPressable
      role={role}
      style={[style, pressedStyle]}
      onPress={() => onPress()}
      onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
      {...props}
    />
  );
}
