import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {
  capitalize,
  formatRelativeDay,
  joinDetails,
} from '../../Services/formatting';
import {
  formatTemperature,
  getSky,
  listUpcomingDays,
} from '../../Services/weather';
import {SPACING} from '../../Theme/layout';
import {getSkyIcon, isFairSky} from '../../Theme/weatherTheme';
import {RowGroup} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';

function DayRow({entry, today}) {
  const locale = useLocale();
  const {t} = locale;
  const isNarrow = useIsNarrowScreen();
  const sky = getSky(entry.weatherCode);

  return (
    <ListRow
      accessible
      leading={
        <Icon
          name={getSkyIcon(sky, true)}
          size={24}
          color={isFairSky(sky) ? 'viewpoint' : 'primary'}
        />
      }
      title={capitalize(formatRelativeDay(entry.day, today, locale, 'weekday'))}
      subtitle={joinDetails(
        t(`weather.skies.${sky}`, {context: 'day'}),
        entry.rainPercent !== null &&
          t('weather.rainChance', {value: entry.rainPercent}),
        entry.maxUvIndex !== null &&
          t('weather.uv', {value: Math.round(entry.maxUvIndex)}),
      )}
      trailing={
        <View
          style={isNarrow ? styles.stackedTemperatures : styles.temperatures}>
          <Text variant="subheading">
            {formatTemperature(entry.maxTemperatureC)}
          </Text>
          {entry.minTemperatureC !== null && (
            <Text color="textSecondary">
              {formatTemperature(entry.minTemperatureC)}
            </Text>
          )}
        </View>
      }
      style={styles.row}
    />
  );
}

export function DailyForecast({forecast}) {
  const {t} = useLocale();
  const today = useSelector(selectToday);
  const days = listUpcomingDays(forecast, today);
  if (days.length === 0) {
    return null;
  }

  return (
    <Section title={t('weather.daily')}>
      <RowGroup>
        {days.map(entry => (
          <DayRow key={entry.day} entry={entry} today={today} />
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: SPACING.sm},
  stackedTemperatures: {alignItems: 'flex-end'},
  temperatures: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
});
