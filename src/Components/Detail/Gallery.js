import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useStoredImage} from '../../Hooks/useStoredImage';
import {useTheme} from '../../Hooks/useTheme';
import {joinDetails} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {PhotoPager} from './PhotoPager';

function PhotoCredit({photo, position}) {
  const {colors} = useTheme();
  const {status} = useStoredImage(photo.thumbnailUrl);

  return (
    <View style={[styles.credit, {backgroundColor: colors.photoOverlay}]}>
      <Icon name="images-outline" size={14} color="onHeader" />
      <Text
        variant="micro"
        color="onHeader"
        numberOfLines={1}
        style={styles.creditText}>
        {/* A photo that failed to load shows the illustration, which is not the author's work. */}
        {status === 'failed'
          ? position
          : joinDetails(position, photo.author, photo.licence)}
      </Text>
    </View>
  );
}

/** The cover of a detail screen: its photos, which open full screen, or else its illustration. */
export function Gallery({photos = [], illustration}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(0);
  const formatPosition = index =>
    t('photos.position', {number: index + 1, total: photos.length});
  if (photos.length === 0) {
    return <Artwork illustration={illustration} style={styles.fill} />;
  }

  function renderPhoto(photo, index) {
    return (
      <Pressable
        role="button"
        aria-label={t('photos.open', {position: formatPosition(index)})}
        onPress={() =>
          navigation.navigate(ROUTES.PHOTO_VIEWER, {
            photos,
            initialIndex: index,
          })
        }
        style={({pressed}) => [styles.fill, pressed && styles.pressed]}>
        <Artwork
          isLarge
          photo={photo}
          illustration={illustration}
          style={styles.fill}
        />
      </Pressable>
    );
  }

  return (
    <>
      <PhotoPager
        photos={photos}
        renderPhoto={renderPhoto}
        onIndexChange={setCurrentIndex}
      />
      <PhotoCredit
        photo={photos[currentIndex] ?? photos[0]}
        position={formatPosition(currentIndex)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  pressed: {opacity: 0.85},
  credit: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: RADII.sheet + SPACING.md,
    maxWidth: '80%',
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  creditText: {flexShrink: 1},
});
