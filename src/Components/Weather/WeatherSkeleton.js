import {StyleSheet} from 'react-native';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

export function WeatherSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={260} borderRadius={RADII.card} />
      <SkeletonBlock height={280} borderRadius={RADII.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
});
