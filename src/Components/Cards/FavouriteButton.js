import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {useFavourite} from '../../Hooks/useFavourite';
import {useLocale} from '../../Hooks/useLocale';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';

const HALF_PULSE = {duration: 120};

/** `name`, `photo` and `illustration` identify the target in the label and the sign-in sheet. */
export function FavouriteButton({
  targetType,
  targetId,
  name,
  photo,
  illustration,
  variant = 'floating',
  style,
}) {
  const {t} = useLocale();
  const {isFavourite, toggleFavourite} = useFavourite(
    {targetType, targetId},
    {title: t('signIn.titleToSave', {name}), photo, illustration},
  );
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.get()}],
  }));
  const outlineColor = variant === 'plain' ? 'textSecondary' : 'textPrimary';

  function handlePress() {
    scale.set(
      withSequence(withTiming(1.2, HALF_PULSE), withTiming(1, HALF_PULSE)),
    );
    toggleFavourite();
  }

  return (
    <IconButton
      label={t(isFavourite ? 'favourites.remove' : 'favourites.save', {name})}
      variant={variant}
      onPress={handlePress}
      style={style}>
      <Animated.View style={pulseStyle}>
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          size={22}
          color={isFavourite ? 'danger' : outlineColor}
        />
      </Animated.View>
    </IconButton>
  );
}
