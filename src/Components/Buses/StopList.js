import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {formatDuration} from '../../Services/formatting';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {DepartureBoard} from './DepartureBoard';

const DOT_SIZE = 14;
const LINE_WIDTH = 2;

function StopRow({direction, stop, isLast, isSelected, onSelect}) {
  const locale = useLocale();
  const {colors} = useTheme();
  const dotColors = {
    borderColor: colors.primary,
    backgroundColor: isSelected ? colors.primary : colors.surface,
  };

  return (
    <View style={styles.stop}>
      {!isLast && (
        <View style={[styles.line, {backgroundColor: colors.primary}]} />
      )}
      <View style={[styles.dot, dotColors]} />
      <Touchable
        aria-expanded={isSelected}
        onPress={onSelect}
        style={styles.row}>
        <View style={styles.texts}>
          <Text
            variant={isSelected ? 'subheading' : 'body'}
            style={styles.name}>
            {stop.name}
          </Text>
          {stop.offsetMinutes > 0 && (
            <Text variant="caption" color="textSecondary">
              +{formatDuration(stop.offsetMinutes, locale)}
            </Text>
          )}
        </View>
        {!isSelected && (
          <Icon name="chevron-down" size={16} color="textSecondary" />
        )}
      </Touchable>
      {isSelected && <DepartureBoard direction={direction} stop={stop} />}
    </View>
  );
}

/** The stops in route order. The selected one, at first the terminus, shows its next buses. */
export function StopList({direction}) {
  const [selectedIndex, setSelectedIndex] = useState(0);

  return (
    <Card style={styles.card}>
      {direction.stops.map((stop, index) => (
        <StopRow
          key={index}
          direction={direction}
          stop={stop}
          isLast={index === direction.stops.length - 1}
          isSelected={index === selectedIndex}
          onSelect={() => setSelectedIndex(index)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  stop: {paddingLeft: DOT_SIZE + SPACING.md},
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 6,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  name: {flexGrow: 1, flexShrink: 1},
  dot: {
    position: 'absolute',
    top: (MIN_TARGET_SIZE - DOT_SIZE) / 2,
    left: 0,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderWidth: LINE_WIDTH,
    borderRadius: RADII.pill,
  },
  // Runs from this stop's dot to the next one's.
  line: {
    position: 'absolute',
    top: MIN_TARGET_SIZE / 2,
    bottom: -MIN_TARGET_SIZE / 2,
    left: (DOT_SIZE - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
  },
});
