import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {MAX_FONT_SCALES, TEXT_VARIANTS} from '../../Theme/typography';
import {Text} from '../Common/Text';

// The width of a digit as a share of the font size.
const DIGIT_WIDTH_RATIO = 0.6;

/** An amount in the largest figures that fit on one line. */
export function LargeAmount({text, isCompact = false, ...textProps}) {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const getFittingScale = variant =>
    width /
    (text.length * DIGIT_WIDTH_RATIO * TEXT_VARIANTS[variant].latin.fontSize);
  const isLarge =
    !isCompact && getFittingScale('metricLarge') >= Math.min(fontScale, 1);
  const variant = isLarge ? 'metricLarge' : 'metric';
  const maxScale = Math.min(getFittingScale(variant), MAX_FONT_SCALES[variant]);

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        variant={variant}
        maxFontSizeMultiplier={Math.max(maxScale, 1)}
        {...textProps}>
        {text}
      </Text>
    </View>
  );
}
