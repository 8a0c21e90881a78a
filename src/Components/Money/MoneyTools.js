import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useHomeMoney} from '../../Hooks/useHomeMoney';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {BAHT} from '../../Services/Money/currencies';
import {formatMoney} from '../../Services/Money/moneyText';
import {ROUTES} from '../../Services/routeNames';
import {SPACING} from '../../Theme/layout';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';

const EXAMPLE_AMOUNT_THB = 100;

function ToolCard({route, icon, title, subtitle}) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();

  return (
    <Card
      onPress={() => navigation.navigate(route)}
      style={[styles.card, isLargeText && styles.fullWidth]}>
      <IconTile icon={icon} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

/** Links to the converter and the price guide. */
export function MoneyTools() {
  const {t, language} = useLocale();
  const example = useHomeMoney()(EXAMPLE_AMOUNT_THB);

  return (
    <View style={styles.row}>
      <ToolCard
        route={ROUTES.CONVERTER}
        icon="swap-horizontal"
        title={t('converter.title')}
        subtitle={
          example
            ? `${formatMoney(EXAMPLE_AMOUNT_THB, BAHT, language)} = ${example}`
            : t('money.noRates')
        }
      />
      <ToolCard
        route={ROUTES.PRICE_GUIDE}
        icon="pricetags-outline"
        title={t('prices.title')}
        subtitle={t('prices.hint')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  card: {
    flexBasis: 160,
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.sm,
  },
  fullWidth: {flexBasis: '100%'},
  texts: {flex: 1},
});
