import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {
  formatFrequency,
  formatWait,
  listNextDepartures,
} from '../../Services/buses';
import {formatClockTime} from '../../Services/formatting';
import {RADII, SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';

const DEPARTURE_COUNT = 3;

/** The next buses at `stop`, labelled with what the times are based on. */
export function DepartureBoard({direction, stop}) {
  const locale = useLocale();
  const {t} = locale;
  const {colors} = useTheme();
  const {minute} = useSelector(selectLocalTime);
  const departures = listNextDepartures(
    direction,
    stop,
    minute,
    DEPARTURE_COUNT,
  );

  return (
    <View style={[styles.board, {backgroundColor: colors.primarySubtle}]}>
      {departures.length > 0 && (
        <View style={styles.departures}>
          {departures.map(departure => (
            <View key={departure.minute} accessible style={styles.departure}>
              <Text variant="metric" color="primaryStrong">
                {formatClockTime(departure.minute)}
              </Text>
              <Text variant="micro" color="primaryStrong">
                {formatWait(departure, minute, locale)}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Text variant="caption" color="primaryStrong">
        {direction.frequency
          ? formatFrequency(direction.frequency, locale)
          : t(`buses.basis.${departures[0].basis}`, {
              stop: direction.stops[0].name,
            })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {gap: SPACING.xs, padding: SPACING.md, borderRadius: RADII.thumbnail},
  departures: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  departure: {flexGrow: 1},
});
