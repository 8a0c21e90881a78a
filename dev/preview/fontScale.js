/** The phone's text size setting, which react-native-web lacks. */
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
} from 'react-native';

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
}) {
  const {fontScale} = useWindowDimensions();
  if (fontScale === 1 || !allowFontScaling) {
    return style;
  }
  const scale = Math.min(fontScale, maxFontSizeMultiplier);
  const {fontSize, lineHeight} = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize && {fontSize: fontSize * scale},
    lineHeight && {lineHeight: lineHeight * scale},
  ];
}

/** Makes text and `useWindowDimensions` follow the `fontScale` of `device`. */
export function applyFontScale(device) {
  function updateDimensions() {
    Dimensions.get('window').fontScale = device.getState().fontScale;
  }
  updateDimensions();
  // A resize resets the scale. This listener precedes those of the components.
  Dimensions.addEventListener('change', updateDimensions);
  device.watchKey('fontScale', () =>
    window.visualViewport.dispatchEvent(new Event('resize')),
  );

  for (const component of [Text, TextInput]) {
    const {render} = component;
    component.render = function ScaledText(props, ref) {
      return render({...props, style: useScaledStyle(props)}, ref);
    };
  }
}
