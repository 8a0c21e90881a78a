import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Artwork} from '../../Components/Common/Artwork';
import {BackButton} from '../../Components/Common/BackButton';
import {Icon} from '../../Components/Common/Icon';
import {IconButton} from '../../Components/Common/IconButton';
import {Screen} from '../../Components/Common/Screen';
import {Text} from '../../Components/Common/Text';
import {Touchable} from '../../Components/Common/Touchable';
import {PhotoPager} from '../../Components/Detail/PhotoPager';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {useStoredImage} from '../../Hooks/useStoredImage';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, SCREEN_MARGIN, SPACING} from '../../Theme/layout';

function PhotoPage({photo}) {
  const {colors} = useTheme();
  const {t} = useLocale();
  const {status} = useStoredImage(photo.thumbnailUrl);

  return (
    <View style={styles.page}>
      <Artwork
        isLarge
        photo={photo}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.onHeader}
        />
      )}
      {status === 'failed' && (
        <View style={styles.failure}>
          <Icon name="cloud-offline-outline" size={40} color="onHeaderMuted" />
          <Text color="onHeaderMuted" align="center">
            {t('photos.unavailable')}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Route params: `photos` and `initialIndex`. */
export function PhotoViewerScreen({route: {params}}) {
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const {openUrl} = useHandoff();
  const [index, setIndex] = useState(params.initialIndex);
  const {author, licence, licenceUrl, sourcePageUrl} = params.photos[index];

  return (
    <Screen backgroundColor="photoBackdrop">
      <View style={[styles.bar, {paddingTop: insets.top + SPACING.sm}]}>
        <BackButton isModal />
        <Text variant="label" color="onHeader">
          {t('photos.position', {
            number: index + 1,
            total: params.photos.length,
          })}
        </Text>
      </View>
      <PhotoPager
        photos={params.photos}
        initialIndex={params.initialIndex}
        renderPhoto={photo => <PhotoPage photo={photo} />}
        onIndexChange={setIndex}
      />
      <View style={[styles.bar, {paddingBottom: insets.bottom + SPACING.md}]}>
        <Touchable
          role="link"
          disabled={!licenceUrl}
          onPress={() => openUrl(licenceUrl)}
          style={styles.credit}>
          <Text variant="label" color="onHeader">
            {t('photos.author', {author})}
          </Text>
          <Text variant="caption" color="onHeaderMuted">
            {licence}
          </Text>
        </Touchable>
        {sourcePageUrl && (
          <IconButton
            variant="header"
            icon="open-outline"
            label={t('photos.source')}
            onPress={() => openUrl(sourcePageUrl)}
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  page: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  failure: {alignItems: 'center', gap: SPACING.md, padding: SCREEN_MARGIN},
  credit: {flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center'},
});
