import {StyleSheet, View} from 'react-native';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {FeatureCardSkeleton} from '../Cards/FeatureCard';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

const CHIP_WIDTHS = [104, 84, 88, 112];

export function ExploreSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.row}>
        {CHIP_WIDTHS.map(width => (
          <SkeletonBlock key={width} width={width} height={40} />
        ))}
      </View>
      <SkeletonBlock width={156} height={20} />
      <View style={styles.row}>
        <FeatureCardSkeleton />
        <FeatureCardSkeleton />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {
    gap: SPACING.xl,
    paddingLeft: SCREEN_MARGIN,
    paddingBottom: SPACING.md,
    overflow: 'hidden',
  },
  row: {flexDirection: 'row', gap: SPACING.md},
});
