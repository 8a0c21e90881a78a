import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {MAX_REVIEW_PHOTO_COUNT} from '../../Services/reviews';
import {ROUTES} from '../../Services/routeNames';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const TILE_SIZE = 96;

/** Thumbnails that open full screen. `author` credits the photos that name none. */
export function ReviewPhotos({photos, author}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  if (photos.length === 0) {
    return null;
  }
  const openPhoto = initialIndex =>
    navigation.navigate(ROUTES.PHOTO_VIEWER, {
      photos: photos.map(photo => ({author, ...photo})),
      initialIndex,
    });

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <Touchable
          key={photo.url}
          aria-label={t('reviews.openPhoto', {number: index + 1, author})}
          onPress={() => openPhoto(index)}>
          <Artwork photo={photo} style={styles.tile} />
        </Touchable>
      ))}
    </View>
  );
}

export function ReviewPhotosField({photos, onAdd, onChange}) {
  const {colors} = useTheme();
  const {t} = useLocale();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.field}>
      <Text variant="label">
        {t('reviews.photos', {
          number: photos.length,
          total: MAX_REVIEW_PHOTO_COUNT,
        })}
      </Text>
      <View style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id}>
            <Artwork photo={photo} style={styles.tile} />
            <Touchable
              aria-label={t('reviews.removePhoto', {number: index + 1})}
              onPress={() => onChange(photos.filter(({id}) => id !== photo.id))}
              style={styles.remove}>
              <View
                style={[styles.cross, {backgroundColor: colors.photoOverlay}]}>
                <Icon name="close" size={16} color="onHeader" />
              </View>
            </Touchable>
          </View>
        ))}
        {photos.length < MAX_REVIEW_PHOTO_COUNT && (
          <Touchable
            aria-label={t('reviews.addPhoto')}
            onPress={onAdd}
            style={[
              styles.tile,
              styles.add,
              {backgroundColor: colors.primarySubtle},
            ]}>
            <Icon name="camera-outline" size={24} color="primaryStrong" />
            {!isLargeText && (
              <Text variant="micro" color="primaryStrong" align="center">
                {t('reviews.addPhoto')}
              </Text>
            )}
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.sm},
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  tile: {width: TILE_SIZE, minHeight: TILE_SIZE, borderRadius: RADII.thumbnail},
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
  },
  remove: {position: 'absolute', top: -4, right: -4, padding: 10},
  cross: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
