import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectLocalTime, selectSunTimes} from '../../Reducers/regionSelectors';
import {formatClockTime} from '../../Services/formatting';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Divider} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

function Condition({icon, color, value, label}) {
  return (
    <View accessible style={styles.condition}>
      <Icon name={icon} size={24} color={color} />
      <View style={styles.texts}>
        <Text variant="subheading">{value}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ConditionsStrip() {
  const {t} = useLocale();
  const {minute} = useSelector(selectLocalTime);
  const {sunriseMinute, sunsetMinute} = useSelector(selectSunTimes);

  return (
    <View style={styles.strip}>
      <Condition
        icon="time-outline"
        color="primary"
        value={formatClockTime(minute)}
        label={t('explore.localTime')}
      />
      <Divider isVertical />
      <Condition
        icon="mdi:weather-sunset-up"
        color="temple"
        value={formatClockTime(sunriseMinute)}
        label={t('explore.sunrise')}
      />
      <Divider isVertical />
      <Condition
        icon="mdi:weather-sunset-down"
        color="viewpoint"
        value={formatClockTime(sunsetMinute)}
        label={t('explore.sunset')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN + SPACING.xs,
  },
  condition: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  texts: {flexShrink: 1},
});
