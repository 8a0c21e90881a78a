import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {SkeletonBlock} from '../Common/Skeleton';
import {Text} from '../Common/Text';
import {FavouriteButton} from './FavouriteButton';
import {RatingLabel} from './RatingLabel';

const REGULAR_SIZE = {width: 244, imageHeight: 152};
const COMPACT_SIZE = {width: 168, imageHeight: 116};
const LARGE_TEXT_SIZE = {width: 296, imageHeight: 152};
// The margins and the save button beside the tag.
const TAG_CLEARANCE = 72;

/** A carousel card. `tag` is a short time hint over the image; `target` adds the save button. */
export function FeatureCard({
  title,
  details,
  tag,
  photo,
  illustration,
  target,
  isCompact = false,
  onPress,
  children,
}) {
  const {colors} = useTheme();
  const isLargeText = useIsLargeText();
  const size = isCompact ? COMPACT_SIZE : REGULAR_SIZE;
  const {width, imageHeight} = isLargeText ? LARGE_TEXT_SIZE : size;
  const lineCount = isLargeText ? 3 : 2;

  return (
    <View style={{width}}>
      <Card onPress={onPress} style={styles.card}>
        <Artwork
          photo={photo}
          illustration={illustration}
          style={[styles.image, {height: imageHeight}]}
        />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text
              variant={isCompact ? 'label' : 'subheading'}
              numberOfLines={lineCount}
              style={styles.title}>
              {title}
            </Text>
            {target && <RatingLabel target={target} hasCount={false} />}
          </View>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={lineCount}>
            {details}
          </Text>
          {children}
        </View>
        {Boolean(tag) && (
          <View
            style={[
              styles.tag,
              {
                maxWidth: width - TAG_CLEARANCE,
                backgroundColor: colors.surface,
              },
            ]}>
            <Icon name="time-outline" size={14} color="accentText" />
            <Text variant="micro" style={styles.tagLabel}>
              {tag}
            </Text>
          </View>
        )}
      </Card>
      {target && (
        <FavouriteButton
          {...target}
          name={title}
          photo={photo}
          illustration={illustration}
          style={styles.favourite}
        />
      )}
    </View>
  );
}

export function FeatureCardSkeleton() {
  return (
    <Card style={{width: REGULAR_SIZE.width}}>
      <SkeletonBlock
        height={REGULAR_SIZE.imageHeight}
        borderRadius={0}
        style={styles.image}
      />
      <View style={[styles.texts, styles.skeletonTexts]}>
        <SkeletonBlock width="70%" />
        <SkeletonBlock width="90%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  image: {borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card},
  texts: {gap: 2, padding: SPACING.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  title: {flex: 1},
  skeletonTexts: {gap: SPACING.md, paddingVertical: SPACING.lg},
  tag: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    minHeight: 24,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  tagLabel: {flexShrink: 1},
  favourite: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
});
