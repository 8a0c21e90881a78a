import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {localizeDecimalPoint} from '../../Services/formatting';
import {DECIMAL_KEY, DELETE_KEY} from '../../Services/Money/amountInput';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  [DECIMAL_KEY, '0', DELETE_KEY],
];
const KEYPAD_HEIGHT_SHARE = 0.36;

export function Keypad({hasDecimals, onPressKey}) {
  const {t, language} = useLocale();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const keyHeight =
    (useWindowDimensions().height * KEYPAD_HEIGHT_SHARE) / KEY_ROWS.length -
    SPACING.sm;
  const labels = {
    [DECIMAL_KEY]: t('converter.decimalPoint'),
    [DELETE_KEY]: t('converter.deleteDigit'),
  };

  function renderKey(key) {
    if (key === DECIMAL_KEY && !hasDecimals) {
      return <View key={key} style={styles.key} />;
    }
    return (
      <Touchable
        key={key}
        aria-label={labels[key] ?? key}
        onPress={() => onPressKey(key)}
        style={[
          styles.key,
          {
            minHeight: Math.max(keyHeight, MIN_TARGET_SIZE),
            backgroundColor: labels[key]
              ? colors.primarySubtle
              : colors.surfaceMuted,
          },
        ]}>
        {key === DELETE_KEY ? (
          <Icon name="backspace-outline" size={28} />
        ) : (
          <Text variant="metric">{localizeDecimalPoint(key, language)}</Text>
        )}
      </Touchable>
    );
  }

  return (
    <View
      style={[
        styles.keypad,
        {
          backgroundColor: colors.surface,
          paddingBottom: Math.max(insets.bottom, SPACING.md),
        },
      ]}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(renderKey)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  keypad: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  row: {flexDirection: 'row', gap: SPACING.sm},
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.card,
  },
});
