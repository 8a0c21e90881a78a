import {Children} from 'react';
import {Text as NativeText} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {containsThai} from '../../Services/names';
import {TEXT_VARIANTS} from '../../Theme/typography';

/** `variant` is a key of TEXT_VARIANTS and `color` a colour name of the theme. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  children,
  ...props
}) {
  const {colors} = useTheme();
  const {language} = useLocale();
  const isThai =
    language === 'th' || Children.toArray(children).some(containsThai);
  const font = TEXT_VARIANTS[variant][isThai ? 'thai' : 'latin'];

  return (
    <NativeText
      style={[font, {color: colors[color], textAlign: align}, style]}
      {...props}>
      {children}
    </NativeText>
  );
}
