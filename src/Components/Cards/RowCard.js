import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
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
  const isLargeText = useIsLargeText();
  // Large text takes the card's whole width, under the image and the save button.
  const besideButtonStyle = target && !isLargeText && styles.titleBesideButton;

  return (
    <View>
      <Card
        onPress={onPress}
        style={isLargeText ? styles.stackedCard : styles.card}>
        <Artwork
          photo={photo}
          illustration={illustration}
          style={[
            styles.image,
            !isLargeText && {width: isNarrow ? NARROW_IMAGE_WIDTH : IMAGE_SIZE},
          ]}
        />
        <View
          style={[
            styles.texts,
            isLargeText ? styles.textsBelow : styles.textsBeside,
          ]}>
          <Text
            variant="subheading"
            numberOfLines={3}
            style={besideButtonStyle}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={besideButtonStyle}>
              {subtitle}
            </Text>
          )}
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={isNarrow ? 3 : 2}>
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
          variant={isLargeText ? 'floating' : 'plain'}
          style={isLargeText ? styles.favouriteOnImage : styles.favourite}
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
  stackedCard: {gap: SPACING.sm, padding: SPACING.sm},
  image: {minHeight: IMAGE_SIZE, borderRadius: RADII.thumbnail},
  texts: {gap: 2, paddingVertical: 2},
  textsBeside: {flex: 1, justifyContent: 'center'},
  textsBelow: {paddingHorizontal: SPACING.xs},
  titleBesideButton: {marginRight: MIN_TARGET_SIZE - SPACING.sm},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: SPACING.xs,
  },
  favourite: {position: 'absolute', top: 2, right: 2},
  favouriteOnImage: {position: 'absolute', top: SPACING.lg, right: SPACING.lg},
  skeleton: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: SPACING.md,
  },
  skeletonTexts: {flex: 1, justifyContent: 'center', gap: SPACING.md},
});
