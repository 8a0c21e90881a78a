import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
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

function DirectionRow({direction, onPress}) {
  const locale = useLocale();
  const {minute} = useSelector(selectLocalTime);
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
    <ListRow
      title={direction.title}
      subtitle={locale.t('buses.fromStop', {stop: firstStop.name})}
      trailing={
        <View style={styles.departure}>
          <Text variant="subheading">{formatClockTime(departure.minute)}</Text>
          <Text variant="micro" color="accentText">
            {formatWait(departure, minute, locale)}
          </Text>
        </View>
      }
      onPress={onPress}
      style={styles.direction}
    />
  );
}

/** A line with the next departure in each direction. */
export function BusLineCard({line}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const openLine = directionIndex =>
    navigation.navigate(ROUTES.BUS_LINE, {lineId: line.id, directionIndex});

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="bus-outline" color="stay" />}
        title={line.title}
        subtitle={line.summary}
        trailing={<Badge tone="info" label={formatFare(line, locale)} />}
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
  direction: {paddingVertical: SPACING.sm},
  departure: {alignItems: 'flex-end'},
});
