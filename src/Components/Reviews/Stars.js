import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {STAR_VALUES} from '../../Services/reviews';
import {SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {FieldError} from '../Common/TextField';
import {Touchable} from '../Common/Touchable';

function getStarIcon(value, rating) {
  const roundedRating = Math.round(rating * 2) / 2;
  if (roundedRating >= value) {
    return 'star';
  }
  return roundedRating > value - 1 ? 'star-half' : 'star-outline';
}

export function Stars({rating}) {
  const {t} = useLocale();

  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', {count: Math.round(rating * 10) / 10})}
      style={styles.row}>
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          name={getStarIcon(value, rating)}
          size={14}
          color="ratingStar"
        />
      ))}
    </View>
  );
}

/** `rating` is 0 until the member chooses. */
export function StarInput({rating, error, onChange}) {
  const {t} = useLocale();

  return (
    <View style={styles.field}>
      <View
        role="radiogroup"
        aria-label={t('reviews.yourRating')}
        style={styles.row}>
        {STAR_VALUES.map(value => (
          <Touchable
            key={value}
            role="radio"
            aria-label={t('reviews.stars', {count: value})}
            aria-checked={value === rating}
            onPress={() => onChange(value)}
            style={styles.star}>
            <Icon
              name={getStarIcon(value, rating)}
              size={36}
              color={value <= rating ? 'ratingStar' : 'borderStrong'}
            />
          </Touchable>
        ))}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="label" color="textSecondary">
          {t(`reviews.verdicts.${rating}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 1},
  field: {alignItems: 'center'},
  star: {padding: SPACING.sm},
});
