import {Children} from 'react';
import {Text as NativeText} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {
  MAX_FONT_SCALES,
  TEXT_VARIANTS,
  getScript,
} from '../../Theme/typography';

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
  const script = getScript(Children.toArray(children).join(''), language);
  const font = TEXT_VARIANTS[variant][script];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[font, {color: colors[color], textAlign: align}, style]}
      {...props}>
      {children}
    </NativeText>
  );
}
