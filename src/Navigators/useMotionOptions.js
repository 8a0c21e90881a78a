import {useReducedMotion} from 'react-native-reanimated';

/** Returns the screen options that replace a slide with a fade when the phone asks for less motion. */
export function useMotionOptions() {
  return useReducedMotion() ? {animation: 'fade'} : {};
}
