import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {describeFailure} from '../../Services/formatting';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Notice} from '../Common/Notice';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';

export function PostsSkeleton({count = 1}) {
  return (
    <Skeleton style={styles.list}>
      {Array.from({length: count}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.byline}>
            <SkeletonBlock width={36} height={36} />
            <SkeletonBlock width="40%" />
          </View>
          <SkeletonBlock width="95%" />
          <SkeletonBlock width="60%" />
        </Card>
      ))}
    </Skeleton>
  );
}

export function LoadFailureNotice({title, failure, onRetry}) {
  const locale = useLocale();

  return (
    <Notice
      icon="cloud-offline-outline"
      title={title}
      message={describeFailure(failure, locale)}
      action={{label: locale.t('common.retry'), onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  list: {gap: SPACING.md},
  card: {gap: SPACING.md, padding: SPACING.lg},
  byline: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
