import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectToday} from '../../Reducers/regionSelectors';
import {isPriceExpired} from '../../Services/dayPasses';
import {formatBaht, joinDetails} from '../../Services/formatting';
import {SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Text} from '../Common/Text';

/** The only place that shows a pass's price as current. */
export function DayPassPrice({dayPass, variant = 'subheading'}) {
  const {t, language} = useLocale();
  const today = useSelector(selectToday);

  return (
    <View style={styles.price}>
      {isPriceExpired(dayPass, today) ? (
        <Badge tone="warning" label={t('dayPasses.askForPrice')} />
      ) : (
        <>
          <Text variant={variant}>
            {formatBaht(dayPass.priceThb, language)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              dayPass.guestCount === 1
                ? t('dayPasses.perPerson')
                : t('dayPasses.forGuests', {total: dayPass.guestCount}),
              dayPass.isAgentPrice && t('dayPasses.agentPrice'),
            )}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  price: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.xs,
  },
});
