import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {CODE_LENGTH, normalizeCode} from '../../Services/signInInput';
import {RADII, SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';

const CELL_INDEXES = [...Array(CODE_LENGTH).keys()];

/** Draws one cell per digit under a single transparent input, so that paste and autofill work. */
export function CodeField({code, hasError, onChange}) {
  const {colors} = useTheme();
  const {t} = useLocale();
  const idleColors = {
    borderColor: hasError ? colors.danger : colors.borderStrong,
  };
  const activeColors = {
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  };

  return (
    <View style={styles.cells}>
      {CELL_INDEXES.map(index => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.cell,
            index === code.length
              ? [styles.activeCell, activeColors]
              : idleColors,
          ]}>
          <Text variant="metric" maxFontSizeMultiplier={1.4}>
            {code[index]}
          </Text>
        </View>
      ))}
      <BottomSheetTextInput
        aria-label={t('signIn.code')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={text => onChange(normalizeCode(text))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cells: {flexDirection: 'row', gap: SPACING.sm},
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
  },
  activeCell: {borderWidth: 2},
  // iOS delivers no touch to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
