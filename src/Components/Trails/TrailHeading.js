import {StyleSheet, View} from 'react-native';

import {useAreaName} from '../../Hooks/useAreaName';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {joinDetails} from '../../Services/formatting';
import {RADII, SPACING} from '../../Theme/layout';
import {pickSceneIllustration} from '../../Theme/listingTheme';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {RatingLabel} from '../Cards/RatingLabel';
import {Artwork} from '../Common/Artwork';
import {Badge} from '../Common/Badge';
import {DetailHeading} from '../Detail/DetailHeading';
import {DifficultyBadge} from './DifficultyBadge';

export function TrailHeading({trail}) {
  const {t} = useLocale();
  const isNarrow = useIsNarrowScreen();
  const areaName = useAreaName(trail.areaId);

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <DetailHeading
          icon={ACTIVITY_ICONS[trail.activity]}
          color="trail"
          categoryLabel={t(`trails.activities.${trail.activity}`)}
          details={joinDetails(
            areaName,
            t(trail.isLoop ? 'trails.loop' : 'trails.oneWay'),
          )}
          title={trail.name}>
          <View style={styles.badges}>
            <DifficultyBadge difficulty={trail.difficulty} />
            {trail.isPlannedFromMap && (
              <Badge icon="map-outline" label={t('trails.planned.title')} />
            )}
            <RatingLabel target={{targetType: 'trail', targetId: trail.id}} />
          </View>
        </DetailHeading>
      </View>
      {!isNarrow && (
        <Artwork
          illustration={pickSceneIllustration(trail)}
          style={styles.image}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  texts: {flex: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  image: {width: 72, height: 72, borderRadius: RADII.card},
});
