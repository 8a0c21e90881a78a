import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {selectHomeRate} from '../../Reducers/ratesSlice';
import {formatSourceDate} from '../../Services/formatting';
import {convertFromThb} from '../../Services/Money/conversion';
import {BAHT} from '../../Services/Money/currencies';
import {formatMoneyRange} from '../../Services/Money/moneyText';
import {SPACING} from '../../Theme/layout';
import {PRICE_THEMES} from '../../Theme/moneyTheme';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {Text} from '../Common/Text';
import {AmountListRow} from './AmountListRow';

function PriceRow({price}) {
  const {t, language} = useLocale();
  const {openUrl} = useHandoff();
  const rate = useSelector(selectHomeRate);
  const rangeThb = [price.lowThb, price.highThb];
  const homeRange =
    rate && rangeThb.map(amountThb => convertFromThb(amountThb, rate));

  return (
    <AmountListRow
      role="link"
      title={price.title}
      subtitle={`${price.detail}\n${formatSourceDate(price.source.date, language)}`}
      accessibilityHint={t('prices.sourceHint')}

      bahtText={formatMoneyRange(rangeThb, BAHT, language)}
      foreignText={
        homeRange && formatMoneyRange(homeRange, rate.quote, language)
      }

      onPress={() => openUrl(price.source.url)}
    />
  );
}

export function PriceGroup({category, prices}) {
  const {t} = useLocale();

  return (
    <View style={styles.group}>
      <View style={styles.header}>
        <IconTile {...PRICE_THEMES[category]} />
        <Text variant="heading" role="heading">
          {t(`prices.categories.${category}`)}
        </Text>
      </View>
      <RowGroup>
        {prices.map(price => (
          <PriceRow key={price.id} price={price} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  group: {gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
