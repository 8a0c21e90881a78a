import {ScrollView, StyleSheet} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

/** A short row of cards that scrolls sideways. */
export function Carousel({children}) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The vertical padding leaves room for the cards' shadows.
  content: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
});
