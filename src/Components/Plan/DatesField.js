import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {formatDay, joinDetails} from '../../Services/formatting';
import {parseIsoDate} from '../../Services/localTime';
import {
  MAX_DAY_COUNT,
  buildTripDates,
  countDays,
  findDatesError,
  toIsoDate,
} from '../../Services/Plan/tripDates';
import {SPACING} from '../../Theme/layout';
import {FormField} from './FormField';
import {PickerField} from './PickerField';

/** A new start moves the whole trip; a new end changes its length. */
export function DatesField({dates, onChange}) {
  const {t, language} = useLocale();
  const today = useSelector(selectToday);
  const firstDay = parseIsoDate(dates.startDate);
  const dayCount = countDays(dates);
  const error = findDatesError(dates);
  const describeDay = (label, day) => ({
    mode: 'date',
    value: day,
    title: label,
    label: joinDetails(label, formatDay(day, language, 'shortWeekday')),
    text: formatDay(day, language, 'date'),
  });

  return (
    <FormField
      title={t('plan.form.dates')}
      hint={t('plan.form.dayCount', {count: dayCount, max: MAX_DAY_COUNT})}
      error={error && t(`plan.form.errors.${error}`, {max: MAX_DAY_COUNT})}>
      <View style={styles.row}>
        <PickerField
          {...describeDay(t('plan.form.start'), firstDay)}
          minimumDay={Math.min(today, firstDay)}
          onChange={day => onChange(buildTripDates(day, dayCount))}
        />
        <PickerField
          {...describeDay(t('plan.form.end'), parseIsoDate(dates.endDate))}
          minimumDay={firstDay}
          hasError={error !== null}
          onChange={day =>
            onChange({startDate: dates.startDate, endDate: toIsoDate(day)})
          }
        />
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
