import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useKeyboardHeight} from '../../Hooks/useKeyboardHeight';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {hideToast, selectToast} from '../../Reducers/toastSlice';
import {describeFailure} from '../../Services/formatting';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

const VISIBLE_DURATION_MS = 5000;
// Clears both the tab bar and an action bar.
const BOTTOM_OFFSET = 92;
// With large text, an action bar stacks its two buttons.
const LARGE_TEXT_BOTTOM_OFFSET = 152;

export function Toast() {
  const {colors, shadows} = useTheme();
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const offset = useIsLargeText() ? LARGE_TEXT_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);
  const message = toast?.failure
    ? describeFailure(toast.failure, locale)
    : toast && locale.t(toast.textKey, toast.values);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(
      () => dispatch(hideToast()),
      VISIBLE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [dispatch, message, toast]);

  function handleUndo() {
    dispatch(hideToast());
    dispatch(toast.undoAction);
  }

  if (!toast) {
    return null;
  }
  return (
    <View
      role="alert"
      style={[
        styles.toast,
        shadows.floating,
        {
          backgroundColor: colors.primaryStrong,
          bottom: insets.bottom + keyboardHeight + offset,
        },
      ]}>
      <Text color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {toast.undoAction && (
        <Touchable onPress={handleUndo} style={styles.undo}>
          <Text variant="label" color="onPrimary">
            {locale.t('common.undo')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.card,
  },
  message: {flex: 1, paddingVertical: 14},
  undo: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
