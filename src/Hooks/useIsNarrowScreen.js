import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_SCREEN_WIDTH = 360;

export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH;
}
