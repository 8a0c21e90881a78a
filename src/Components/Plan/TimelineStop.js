import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {formatClockTime} from '../../Services/formatting';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';
import {StopCard} from './StopCard';
import {TravelLeg} from './TravelLeg';

const MARKER_SIZE = 28;
const MAX_TIME_SCALE = 1.2;

function RailLine({isVisible}) {
  const {colors} = useTheme();

  return (
    <View
      style={[styles.line, isVisible && {backgroundColor: colors.border}]}
    />
  );
}

/** One stop with the leg that leads to it, beside the day's numbered rail. */
export function TimelineStop({entry, index, ...cardProps}) {
  const {colors} = useTheme();
  const color =
    CATEGORY_THEMES[entry.place?.category]?.color ?? 'textSecondary';

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <RailLine isVisible={index > 0} />
        </View>
        <View style={styles.body}>
          <TravelLeg entry={entry} isFirst={index === 0} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.rail}>
          <View style={[styles.marker, {backgroundColor: colors[color]}]}>
            <Text variant="label" color="onPrimary" allowFontScaling={false}>
              {index + 1}
            </Text>
          </View>
          <Text
            testID="stop-time"
            variant="micro"
            maxFontSizeMultiplier={MAX_TIME_SCALE}>
            {formatClockTime(entry.startMinute)}
          </Text>
          <RailLine isVisible={index < cardProps.timeline.entries.length - 1} />
        </View>
        <View style={styles.body}>
          <StopCard entry={entry} {...cardProps} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.sm},
  rail: {width: 40, alignItems: 'center', gap: SPACING.xs},
  body: {flex: 1},
  line: {flex: 1, width: 2},
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: SPACING.sm,
    borderRadius: MARKER_SIZE / 2,
  },
});
