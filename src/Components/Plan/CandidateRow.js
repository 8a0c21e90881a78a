import {useLocale} from '../../Hooks/useLocale';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {
  formatClockTime,
  formatPriceLevel,
  joinDetails,
} from '../../Services/formatting';
import {isConflict} from '../../Services/Plan/warnings';
import {RowCard} from '../Cards/RowCard';
import {Badge} from '../Common/Badge';

/** A place that could join the day. `entry` is its timeline entry if it did. */
export function CandidateRow({
  entry,
  origin,
  illustration,
  isPlanned,
  onPress,
}) {
  const {t} = useLocale();
  const {place, startMinute, warnings} = entry;
  const summary = usePlaceSummary(place, origin);
  const conflict = warnings.find(isConflict);

  return (
    <RowCard
      title={summary.name}
      details={joinDetails(
        summary.categoryLabel,
        place.priceLevel && formatPriceLevel(place.priceLevel),
        summary.areaName,
        summary.distance,
      )}
      photo={place.photos?.[0]}
      illustration={illustration}
      onPress={onPress}>
      {conflict ? (
        <Badge
          tone="danger"
          label={t(`plan.warnings.${conflict}`, {age: place.minimumAge})}
        />
      ) : (
        <Badge
          tone="info"
          icon="time-outline"
          label={t('plan.search.at', {time: formatClockTime(startMinute)})}
        />
      )}
      {isPlanned && <Badge label={t('plan.search.planned')} />}
    </RowCard>
  );
}
