import {StyleSheet, View} from 'react-native';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {joinDetails} from '../../Services/formatting';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {SPACING} from '../../Theme/layout';
import {RatingLabel} from '../Cards/RatingLabel';
import {Badge} from '../Common/Badge';
import {Text} from '../Common/Text';
import {DetailHeading} from '../Detail/DetailHeading';

export function PlaceHeading({place}) {
  const summary = usePlaceSummary(place);
  const {icon, color} = CATEGORY_THEMES[place.category];
  const {label, detail, tone} = summary.openText;

  return (
    <DetailHeading
      icon={icon}
      color={color}
      categoryLabel={summary.categoryLabel}
      details={joinDetails(summary.areaName, summary.distance)}
      trailing={
        <RatingLabel target={{targetType: 'place', targetId: place.id}} />
      }
      title={summary.name}
      subtitle={summary.secondaryName}>
      {summary.hasOpenBadge && (
        <View style={styles.status}>
          <Badge label={label} tone={tone} />
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </View>
      )}
    </DetailHeading>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.xs,
  },
});
