import {StyleSheet, View} from 'react-native';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Card, RowGroup} from '../Common/Card';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

const METRIC_KEYS = [1, 2, 3];
const REPORT_KEYS = [1, 2, 3, 4];

/** The shapes of SeaCard and ReportRows. */
export function WeatherSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <Card style={styles.sea}>
        <SkeletonBlock width="45%" height={20} />
        <View style={styles.row}>
          {METRIC_KEYS.map(key => (
            <View key={key} style={styles.texts}>
              <SkeletonBlock width="60%" height={24} />
              <SkeletonBlock width="80%" height={10} />
            </View>
          ))}
        </View>
        <SkeletonBlock height={60} borderRadius={RADII.thumbnail} />
        <SkeletonBlock width="70%" />
      </Card>
      <RowGroup>
        {REPORT_KEYS.map(key => (
          <View key={key} style={[styles.row, styles.report]}>
            <SkeletonBlock
              width={40}
              height={40}
              borderRadius={RADII.thumbnail}
            />
            <View style={styles.texts}>
              <SkeletonBlock width="40%" />
              <SkeletonBlock width="70%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
  sea: {gap: SPACING.lg, padding: SPACING.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  report: {padding: SPACING.md},
  texts: {flex: 1, gap: SPACING.sm},
});
