import {FlashList} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {BOTTOM_SCROLL_INSET, SCREEN_MARGIN, SPACING} from '../../Theme/layout';

// FlashList otherwise follows the first visible row when the data changes, hiding new top rows.
const VISIBLE_CONTENT_POSITION = {disabled: true};

function Separator() {
  return <View style={styles.separator} />;
}

/** A screen's virtualised list of cards. It returns to the top when `scrollResetKey` changes. */
export function ScreenList({scrollResetKey, ...props}) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      ItemSeparatorComponent={Separator}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
    paddingBottom: BOTTOM_SCROLL_INSET,
  },
  separator: {height: SPACING.md},
});
