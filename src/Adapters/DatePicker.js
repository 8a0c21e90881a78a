import NativeDatePicker from 'react-native-date-picker';
import {LOCALE_TAGS} from '../Localization/resources';
import {MS_PER_DAY} from '../Services/localTime';

const MINUTE_INTERVAL = 5;

/** The wheels show the phone's own time zone, so a calendar day becomes an hour of it there. */
function toLocalDate(day, hour) {
  const date = new Date(day * MS_PER_DAY);
  return new Date(
    date.getUTCFullYear(),
    date.getUTCMonth(),
    date.getUTCDate(),
    hour,
  );
}

const CONVERSIONS = {
  date: {
    toDate: day => toLocalDate(day, 12),
    toValue: date =>
      Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) /
      MS_PER_DAY,
  },
  time: {
    toDate: minute => new Date(2001, 0, 15, 0, minute),
    toValue: date => date.getHours() * 60 + date.getMinutes(),
  },
};

/** Inline wheels. `value` is a day number in the mode 'date', and minutes of the day in 'time'. */
export function DatePicker({
  mode,
  value,
  minimumDay,
  language,
  isDark,
  onChange,
}) {
  const {toDate, toValue} = CONVERSIONS[mode];

  return (
    <NativeDatePicker
      mode={mode}
      date={toDate(value)}
      minimumDate={
        minimumDay === undefined ? undefined : toLocalDate(minimumDay, 0)
      }
      minuteInterval={MINUTE_INTERVAL}
      locale={LOCALE_TAGS[language]}
      is24hourSource="locale"
      theme={isDark ? 'dark' : 'light'}
      onDateChange={date => onChange(toValue(date))}
    />
  );
}
