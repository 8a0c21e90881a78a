import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {ChipRow} from '../../Components/Common/Chip';
import {ChoiceChips} from '../../Components/Common/ChoiceChips';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {StateView} from '../../Components/Common/StateView';
import {Text} from '../../Components/Common/Text';
import {CurrencyButton} from '../../Components/Money/CurrencyButton';
import {PriceGroup} from '../../Components/Money/PriceGroup';
import {RateStatus} from '../../Components/Money/RateStatus';
import {useLocale} from '../../Hooks/useLocale';
import {selectPrices} from '../../Reducers/listingSelectors';
import {
  chooseHomeCurrency,
  selectHomeCurrency,
} from '../../Reducers/ratesSlice';
import {SPACING} from '../../Theme/layout';
import {PRICE_THEMES} from '../../Theme/moneyTheme';

export function PriceGuideScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const prices = useSelector(selectPrices);
  const homeCurrency = useSelector(selectHomeCurrency);
  const [chosenCategory, setChosenCategory] = useState(null);
  const categories = Object.keys(PRICE_THEMES).filter(category =>
    prices.some(price => price.category === category),
  );
  const options = categories.map(value => ({
    value,
    label: t(`prices.categories.${value}`),
    icon: PRICE_THEMES[value].icon,
  }));

  return (
    <Screen>
      <ScreenHeader
        title={t('prices.title')}
        trailing={
          <CurrencyButton
            variant="header"
            currency={homeCurrency}
            onChange={currency => dispatch(chooseHomeCurrency(currency))}
          />
        }
      />
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <View style={styles.filters}>
          <ChipRow>
            <ChoiceChips
              options={options}
              value={chosenCategory}
              iconColor="primary"
              onChange={setChosenCategory}
            />
          </ChipRow>
        </View>
        <ScreenScroll key={chosenCategory} refreshControl={<PullToRefresh />}>
          {prices.length === 0 ? (
            <StateView
              illustration={{scene: 'night_market', palette: 'sunset'}}
              icon="pricetags-outline"
              title={t('prices.emptyTitle')}
              message={t('prices.emptyMessage')}
            />
          ) : (
            <>
              <Text variant="caption" color="textSecondary" align="center">
                {t('prices.note')}
              </Text>
              <RateStatus currency={homeCurrency} />
            </>
          )}
          {(chosenCategory ? [chosenCategory] : categories).map(category => (
            <PriceGroup
              key={category}
              category={category}
              prices={prices.filter(price => price.category === category)}
            />
          ))}
        </ScreenScroll>
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({filters: {paddingTop: SPACING.sm}});
