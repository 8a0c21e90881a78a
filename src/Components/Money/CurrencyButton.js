import {useState} from 'react';

import {useLocale} from '../../Hooks/useLocale';
import {Chip} from '../Common/Chip';
import {HeaderPill} from '../Common/HeaderPill';
import {CurrencySheet} from './CurrencySheet';

/** Shows `currency` and opens the currency search. `variant` is `chip` or `header`. */
export function CurrencyButton({
  currency,
  hasBaht,
  variant = 'chip',
  onChange,
}) {
  const {t} = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const buttonProps = {
    label: currency,
    'aria-label': t('money.changeCurrency', {currency}),
    onPress: () => setIsSheetVisible(true),
  };

  return (
    <>
      {variant === 'header' ? (
        <HeaderPill hasChevron {...buttonProps} />
      ) : (
        <Chip trailingIcon="chevron-down" {...buttonProps} />
      )}
      <CurrencySheet
        isVisible={isSheetVisible}
        value={currency}
        hasBaht={hasBaht}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
