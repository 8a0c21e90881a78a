import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {HeaderPill} from '../../Components/Common/HeaderPill';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {ConversionCard} from '../../Components/Money/ConversionCard';
import {Keypad} from '../../Components/Money/Keypad';
import {RateStatus} from '../../Components/Money/RateStatus';
import {useConverter} from '../../Hooks/useConverter';
import {useLocale} from '../../Hooks/useLocale';
import {selectHomeCurrency} from '../../Reducers/ratesSlice';
import {getFractionDigits} from '../../Services/Money/currencies';
import {SPACING} from '../../Theme/layout';

export function ConverterScreen() {
  const {t} = useLocale();
  const homeCurrency = useSelector(selectHomeCurrency);
  const converter = useConverter();

  return (
    <Screen>
      <ScreenHeader
        title={t('converter.title')}
        trailing={
          converter.entry !== '0' && (
            <HeaderPill
              label={t('converter.clear')}
              onPress={converter.clearEntry}
            />
          )
        }
      />
      <ScreenScroll contentContainerStyle={styles.content}>
        <ConversionCard converter={converter} />
        <RateStatus currency={homeCurrency} />
      </ScreenScroll>
      <Keypad
        hasDecimals={getFractionDigits(converter.sourceCurrency) > 0}
        onPressKey={converter.pressKey}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {gap: SPACING.md, paddingBottom: SPACING.md},
});
