import {StyleSheet} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';

/** The surface of a review, question, answer or tip. */
export function PostCard({children}) {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});
