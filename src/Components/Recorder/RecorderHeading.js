import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectTrail} from '../../Reducers/trailSelectors';
import {joinDetails} from '../../Services/formatting';
import {isAccurateFix} from '../../Services/Tracks/fixFilter';
import {MIN_TARGET_SIZE, SPACING} from '../../Theme/layout';
import {ACTIVITY_ICONS} from '../../Theme/trailTheme';
import {Badge} from '../Common/Badge';
import {ChipGroup} from '../Common/Chip';
import {Icon} from '../Common/Icon';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {ActivityChips} from '../Rides/ActivityChips';

const SIGNAL_TONES = {none: 'neutral', weak: 'warning', strong: 'success'};

function rateSignal(fix) {
  if (!fix) {
    return 'none';
  }
  return isAccurateFix(fix) ? 'strong' : 'weak';
}

/** The activity, which a press changes, and the quality of the position. */
export function RecorderHeading({details, fix, onChangeDetails}) {
  const {t} = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const trail = useSelector(state => selectTrail(state, details.trailId));
  const isLargeText = useIsLargeText();
  const signal = rateSignal(fix);
  const activityLabel = t(`trails.activities.${details.activity}`);
  const title = joinDetails(activityLabel, trail?.name);

  function selectActivity(activity) {
    onChangeDetails({activity});
    setIsSheetVisible(false);
  }

  return (
    <View style={[styles.row, styles.heading]}>
      <Touchable
        aria-label={`${t('trails.filterGroups.activities')}: ${title}`}
        onPress={() => setIsSheetVisible(true)}
        style={[styles.row, styles.activity]}>
        <Icon name={ACTIVITY_ICONS[details.activity]} color="trail" />
        <Text variant="label" numberOfLines={2} style={styles.title}>
          {isLargeText ? activityLabel : title}
        </Text>
        <Icon name="chevron-down" size={16} color="textSecondary" />
      </Touchable>
      <Badge
        tone={SIGNAL_TONES[signal]}
        icon="cellular"
        label={t(`recorder.signal.${signal}`)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('trails.filterGroups.activities')}
        onClose={() => setIsSheetVisible(false)}>
        <ChipGroup>
          <ActivityChips value={details.activity} onChange={selectActivity} />
        </ChipGroup>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  heading: {flexWrap: 'wrap', rowGap: 0, marginBottom: -SPACING.sm},
  activity: {flexGrow: 1, flexBasis: '50%', minHeight: MIN_TARGET_SIZE},
  title: {flexShrink: 1},
});
