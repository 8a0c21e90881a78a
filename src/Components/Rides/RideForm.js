import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLeaveAfterSave} from '../../Hooks/useLeaveAfterSave';
import {useLocale} from '../../Hooks/useLocale';
import {selectTrail} from '../../Reducers/trailSelectors';
import {toSingleLine} from '../../Services/singleLine';
import {MAX_RIDE_NAME_LENGTH} from '../../Services/Tracks/recording';
import {listRideMetrics} from '../../Services/Tracks/trackText';
import {SPACING} from '../../Theme/layout';
import {ActionBar} from '../Common/ActionBar';
import {Card} from '../Common/Card';
import {ChipGroup} from '../Common/Chip';
import {DeleteButton} from '../Common/DeleteButton';
import {DiscardGuard} from '../Common/DiscardGuard';
import {MetricRow} from '../Common/MetricRow';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';
import {FactRow} from '../Detail/FactRow';
import {ActivityChips} from './ActivityChips';
import {TrailPickerSheet} from './TrailPickerSheet';

/** Edits the name, activity and trail of `ride`. `onSave(ride)` and `onDelete()` leave the screen. */
export function RideForm({title, ride, onSave, onDelete}) {
  const locale = useLocale();
  const {t} = locale;
  const [draft, setDraft] = useState(ride);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isTrailSheetVisible, setIsTrailSheetVisible] = useState(false);
  const [isLeaving, leave] = useLeaveAfterSave();
  const trail = useSelector(state => selectTrail(state, draft.trailId));
  const name = toSingleLine(draft.name);
  const isChanged = ['name', 'activity', 'trailId'].some(
    key => draft[key] !== ride[key],
  );
  const isNarrow = useIsNarrowScreen();
  const metrics = <MetricRow metrics={listRideMetrics(ride, locale)} />;

  function handleSave() {
    setHasSubmitted(true);
    if (name) {
      leave(() => onSave({...draft, name}));
    }
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScreenScroll>
        {isNarrow ? metrics : <Card style={styles.summary}>{metrics}</Card>}
        <TextField
          label={t('rides.name')}
          value={draft.name}
          maxLength={MAX_RIDE_NAME_LENGTH}
          returnKeyType="done"
          error={hasSubmitted && !name && t('rides.nameMissing')}
          onChangeText={text => setDraft({...draft, name: text})}
        />
        <View style={styles.field}>
          <Text variant="label">{t('trails.filterGroups.activities')}</Text>
          <ChipGroup>
            <ActivityChips
              value={draft.activity}
              onChange={activity => setDraft({...draft, activity})}
            />
          </ChipGroup>
        </View>
        <Card>
          <FactRow
            icon="trail-sign-outline"
            title={trail?.name ?? t('recorder.linkTrail')}
            subtitle={t('rides.trailDetail')}
            onPress={() => setIsTrailSheetVisible(true)}
          />
        </Card>
        <DeleteButton
          label={t('rides.delete')}
          title={t('rides.deleteTitle')}
          message={t('rides.deleteMessage')}
          onDelete={() => leave(onDelete)}
        />
      </ScreenScroll>
      <ActionBar
        primaryAction={{label: t('rides.save'), onPress: handleSave}}
      />
      <TrailPickerSheet
        isVisible={isTrailSheetVisible}
        trailId={draft.trailId}
        onChange={trailId => setDraft({...draft, trailId})}
        onClose={() => setIsTrailSheetVisible(false)}
      />
      <DiscardGuard hasUnsavedChanges={isChanged && !isLeaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: {padding: SPACING.lg},
  field: {gap: SPACING.sm},
});
