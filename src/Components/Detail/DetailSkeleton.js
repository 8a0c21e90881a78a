import {StyleSheet} from 'react-native';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

export function DetailSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={200} borderRadius={RADII.card} />
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={72} borderRadius={RADII.card} />
      <SkeletonBlock />
      <SkeletonBlock width="80%" />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.lg, padding: SCREEN_MARGIN},
});
