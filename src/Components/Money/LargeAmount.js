import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';

import {Text} from '../Common/Text';

// The width of a digit of the `metricLarge` variant.
const LARGE_DIGIT_WIDTH = 29;

/** An amount in the largest figures that fit on one line. */
export function LargeAmount({text, isCompact = false, ...textProps}) {
  const {fontScale} = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const isLarge =
    !isCompact && text.length * LARGE_DIGIT_WIDTH * fontScale <= width;

  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text variant={isLarge ? 'metricLarge' : 'metric'} {...textProps}>
        {text}
      </Text>
    </View>
  );
}
