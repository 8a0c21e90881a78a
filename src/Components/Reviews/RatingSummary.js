import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {
  STAR_VALUES,
  formatRating,
  summarizeRatings,
} from '../../Services/reviews';
import {RADII, SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Text} from '../Common/Text';
import {Stars} from './Stars';

const DESCENDING_STAR_VALUES = [...STAR_VALUES].reverse();

function RatingBar({value, count, totalCount}) {
  const {colors} = useTheme();
  const {t} = useLocale();

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('reviews.stars', {count: value})}: ${t('reviews.count', {count})}`}
      style={styles.bar}>
      <Text variant="micro" color="textSecondary" style={styles.value}>
        {value}
      </Text>
      <View style={[styles.track, {backgroundColor: colors.surfaceMuted}]}>
        <View
          style={[
            styles.fill,
            {
              width: `${(count / totalCount) * 100}%`,
              backgroundColor: colors.ratingStar,
            },
          ]}
        />
      </View>
    </View>
  );
}

/** Renders nothing without reviews. */
export function RatingSummary({countsByRating = []}) {
  const {t, language} = useLocale();
  const summary = summarizeRatings(countsByRating);
  if (!summary) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.average}>
        <Text variant="display">{formatRating(summary.average, language)}</Text>
        <Stars rating={summary.average} />
        <Text variant="caption" color="textSecondary">
          {t('reviews.count', {count: summary.count})}
        </Text>
      </View>
      <View style={styles.bars}>
        {DESCENDING_STAR_VALUES.map(value => (
          <RatingBar
            key={value}
            value={value}
            count={countsByRating[value - 1]}
            totalCount={summary.count}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
  average: {alignItems: 'center', gap: 2},
  bars: {flex: 1},
  bar: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  value: {minWidth: SPACING.sm},
  track: {flex: 1, height: 6, borderRadius: RADII.pill, overflow: 'hidden'},
  fill: {flex: 1, borderRadius: RADII.pill},
});
