import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {
  formatFare,
  formatFrequency,
  formatWait,
  listNextDepartures,
} from '../../Services/buses';
import {formatClockTime} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

function DirectionRow({direction, onPress}) {
  const locale = useLocale();
  const {minute} = useSelector(selectLocalTime);
  const isNarrow = useIsNarrowScreen();
  const [firstStop] = direction.stops;
  const [departure] = listNextDepartures(direction, firstStop, minute, 1);
  if (!departure) {
    return (
      <ListRow
        title={direction.title}
        subtitle={formatFrequency(direction.frequency, locale)}
        onPress={onPress}
      />
    );
  }

  return (
    <Touchable
      onPress={onPress}
      style={[styles.direction, !isNarrow && styles.row]}>
      <View style={!isNarrow && styles.fill}>
        <Text variant="label">{direction.title}</Text>
        <Text variant="caption" color="textSecondary">
          {locale.t('buses.fromStop', {stop: firstStop.name})}
        </Text>
      </View>
      <View style={isNarrow ? styles.departureBelow : styles.departureBeside}>
        <Text variant="subheading">{formatClockTime(departure.minute)}</Text>
        <Text variant="micro" color="accentText">
          {formatWait(departure, minute, locale)}
        </Text>
      </View>
    </Touchable>
  );
}

/** A line with the next departure in each direction. */
export function BusLineCard({line}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const fare = formatFare(line, locale);
  const openLine = directionIndex =>
    navigation.navigate(ROUTES.BUS_LINE, {lineId: line.id, directionIndex});

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="bus-outline" color="stay" />}
        title={line.title}
        subtitle={line.summary}
        value={isNarrow && fare}
        trailing={!isNarrow && <Badge tone="info" label={fare} />}
        onPress={() => openLine(0)}
      />
      {line.directions.map((direction, index) => (
        <DirectionRow
          key={direction.title}
          direction={direction}
          onPress={() => openLine(index)}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  direction: {paddingHorizontal: 14, paddingVertical: SPACING.sm},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  fill: {flex: 1},
  departureBeside: {alignItems: 'flex-end'},
  departureBelow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
