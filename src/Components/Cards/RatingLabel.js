import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectRating} from '../../Reducers/ratingsSlice';
import {formatNumber} from '../../Services/formatting';
import {formatRating} from '../../Services/reviews';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

/** The mean member rating of `target`. Renders nothing without reviews. */
export function RatingLabel({target, hasCount = true}) {
  const {t, language} = useLocale();
  const rating = useSelector(state => selectRating(state, target));
  if (!rating) {
    return null;
  }
  const average = formatRating(rating.average, language);

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.ratingLabel', {average, count: rating.count})}
      style={styles.row}>
      <Icon name="star" size={14} color="ratingStar" />
      <Text variant="label">{average}</Text>
      {hasCount && (
        <Text variant="caption" color="textSecondary">
          ({formatNumber(rating.count, language)})
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 3},
});
