import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAdapters} from '../../Hooks/useAdapters';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Button} from '../Common/Button';
import {Icon} from '../Common/Icon';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** A field that opens date or time wheels. `mode`, `value` and `minimumDay` go to the adapter. */
export function PickerField({
  label,
  title = label,
  text,
  mode,
  value,
  minimumDay,
  hasError = false,
  onChange,
}) {
  const {DatePicker} = useAdapters();
  const {colors, isDark} = useTheme();
  const {t, language} = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState(value);

  function openPicker() {
    setDraftValue(value);
    setIsOpen(true);
  }

  function confirmValue() {
    setIsOpen(false);
    onChange(draftValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={openPicker}
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: hasError ? colors.danger : colors.borderStrong,
          },
        ]}>
        <Icon
          name={mode === 'date' ? 'calendar-clear-outline' : 'time-outline'}
          color="primary"
        />
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
          <Text variant="subheading">{text}</Text>
        </View>
      </Touchable>
      <Sheet isVisible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View style={styles.wheels}>
          <DatePicker
            mode={mode}
            value={draftValue}
            minimumDay={minimumDay}
            language={language}
            isDark={isDark}
            onChange={setDraftValue}
          />
        </View>
        <Button label={t('plan.done')} onPress={confirmValue} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.thumbnail,
  },
  texts: {flexShrink: 1},
  wheels: {alignItems: 'center'},
});
