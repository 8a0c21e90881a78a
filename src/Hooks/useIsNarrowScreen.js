import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_SCREEN_WIDTH = 360;
const MAX_REGULAR_FONT_SCALE = 1.3;

/** Whether the phone's text size is so large that rows of texts must become columns. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

/** Whether a line holds fewer letters than usual, on a small phone or with large text. */
export function useIsNarrowScreen() {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().width < MIN_REGULAR_SCREEN_WIDTH || isLargeText;
}
