import {useImperativeHandle, useRef} from 'react';
import {ScrollView, TextInput} from 'react-native';

// Leaves room for the field's frame and the error under it.
const FIELD_MARGIN = 40;

/** A scroll view that brings its focused field back into view when the keyboard shortens it. */
export function FieldScrollView({ref, onScroll, ...props}) {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current);

  function handleScroll(event) {
    offsetRef.current = event.nativeEvent.contentOffset.y;
    onScroll?.(event);
  }

  function revealFocusedField({nativeEvent: {layout}}) {
    // The measurement never calls back for a field outside this scroll view.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      scrollRef.current.getInnerViewRef(),
      (left, top, width, height) => {
        const bottomOffset = top + height + FIELD_MARGIN - layout.height;
        // A field taller than the view shows its first line.
        const offset = Math.min(bottomOffset, top);
        if (offset > offsetRef.current) {
          scrollRef.current?.scrollTo({y: offset, animated: false});
        }
      },
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={handleScroll}
      onLayout={revealFocusedField}
      {...props}
    />
  );
}
