import {useState} from 'react';

const SCROLLED_OFFSET = 24;

/** Returns whether a scroll view has left its top, and the props to give that scroll view. */
export function useIsScrolled() {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    scrollProps: {
      scrollEventThrottle: 32,
      onScroll: event =>
        setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET),
    },
  };
}
