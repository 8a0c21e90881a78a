import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Card} from '../Common/Card';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {Text} from '../Common/Text';
import {FavouriteButton} from './FavouriteButton';
import {RatingLabel} from './RatingLabel';

const IMAGE_SIZE = 108;
const NARROW_IMAGE_WIDTH = 76;
const SKELETON_ROW_KEYS = [1, 2, 3, 4];

/** A list card. `target` is `{targetType, targetId}` of a record that can be saved; `children` are badges. */
export function RowCard({
  title,
  subtitle,
  details,
  photo,
  illustration,
  target,
  onPress,
  children,
}) {
  const isNarrow = useIsNarrowScreen();

  return (
    <View>
      <Card onPress={onPress} style={styles.card}>
        <Artwork
          photo={photo}
          illustration={illustration}
          style={[styles.image, isNarrow && {width: NARROW_IMAGE_WIDTH}]}
        />
        <View style={styles.texts}>
          <Text
            variant="subheading"
            numberOfLines={2}
            style={target && styles.titleBesideButton}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={target && styles.titleBesideButton}>
              {subtitle}
            </Text>
          )}
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
          {target && <RatingLabel target={target} />}
          {children && <View style={styles.badges}>{children}</View>}
        </View>
      </Card>
      {/* A sibling of the card, because screen readers cannot reach a button inside a button. */}
      {target && (
        <FavouriteButton
          {...target}
          name={title}
          photo={photo}
          illustration={illustration}
          variant="plain"
          style={styles.favourite}
        />
      )}
    </View>
  );
}

export function RowCardsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_ROW_KEYS.map(key => (
        <Card key={key} style={styles.card}>
          <SkeletonBlock
            width={IMAGE_SIZE}
            height={IMAGE_SIZE}
            borderRadius={RADII.thumbnail}
          />
          <View style={styles.skeletonTexts}>
            <SkeletonBlock width="70%" />
            <SkeletonBlock width="90%" height={10} />
            <SkeletonBlock width="50%" height={22} />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: SPACING.md, padding: SPACING.sm},
  image: {
    width: IMAGE_SIZE,
    minHeight: IMAGE_SIZE,
    borderRadius: RADII.thumbnail,
  },
  texts: {flex: 1, justifyContent: 'center', gap: 2, paddingVertical: 2},
  titleBesideButton: {marginRight: MIN_TARGET_SIZE - SPACING.sm},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
  favourite: {position: 'absolute', top: 2, right: 2},
  skeleton: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  skeletonTexts: {flex: 1, justifyContent: 'center', gap: SPACING.md},
});
