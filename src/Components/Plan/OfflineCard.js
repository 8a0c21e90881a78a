import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {formatSize} from '../../Services/Packs/formatSize';
import {SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {ProgressBar} from '../Common/ProgressBar';
import {SwitchRow} from '../Common/SwitchRow';

const BADGES = {
  complete: {icon: 'checkmark-circle-outline', tone: 'success'},
  saving: {icon: 'cloud-download-outline', tone: 'info'},
  incomplete: {icon: 'alert-circle-outline', tone: 'warning'},
};

export function OfflineBadge({state}) {
  const {t} = useLocale();

  return state === 'off' ? null : (
    <Badge label={t(`plan.offline.badges.${state}`)} {...BADGES[state]} />
  );
}

/** `status` comes from useOfflineStatus. */
export function OfflineCard({itinerary, status}) {
  const locale = useLocale();
  const {t} = locale;
  const saveEdit = useSaveItinerary();
  const isOnline = useSelector(selectIsOnline);
  const {state, progress, missingByteCount} = status;
  const setOffline = offline => saveEdit({...itinerary, offline});

  return (
    <Card style={styles.card}>
      <SwitchRow
        title={t('plan.offline.title')}
        subtitle={
          state === 'off' && missingByteCount > 0
            ? t('plan.offline.size', {
                size: formatSize(missingByteCount, locale),
              })
            : t(`plan.offline.messages.${state}`)
        }
        isOn={itinerary.offline}
        onChange={setOffline}
      />
      {state === 'saving' && (
        <ProgressBar
          label={t('plan.offline.badges.saving')}
          progress={progress}
        />
      )}
      {state === 'incomplete' && (
        <Button
          isSmall
          variant="secondary"
          icon="cloud-download-outline"
          label={t('plan.offline.finish')}
          isDisabled={!isOnline}
          onPress={() => setOffline(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
