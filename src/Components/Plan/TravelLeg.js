import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {formatDuration} from '../../Services/formatting';
import {describeLeg} from '../../Services/Plan/planText';
import {SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

const MIN_SHOWN_FREE_MINUTES = 30;
const MODE_ICONS = {
  boat: 'boat-outline',
  car: 'car-outline',
  walk: 'walk-outline',
};

function LegRow({icon, text}) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

/** What comes before a timeline entry: free time, then the way there. */
export function TravelLeg({entry: {leg, freeMinutes}, isFirst}) {
  const locale = useLocale();

  return (
    <View style={leg || !isFirst ? styles.container : null}>
      {freeMinutes >= MIN_SHOWN_FREE_MINUTES && (
        <LegRow
          icon="sunny-outline"
          text={locale.t('plan.legs.free', {
            duration: formatDuration(freeMinutes, locale),
          })}
        />
      )}
      {leg && (
        <LegRow
          icon={MODE_ICONS[leg.mode]}
          text={describeLeg(leg, {isFromStay: isFirst, locale})}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {gap: SPACING.xs, paddingVertical: 7, paddingLeft: SPACING.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  text: {flex: 1},
});
