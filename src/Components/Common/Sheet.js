import {
  BottomSheetBackdrop,
  BottomSheetHandle,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {
  Keyboard,
  StatusBar,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackHandler} from '../../Hooks/useBackHandler';
import {useBlurHandler} from '../../Hooks/useBlurHandler';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useKeyboardHeight} from '../../Hooks/useKeyboardHeight';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {FieldScrollView} from './FieldScrollView';
import {IconButton} from './IconButton';
import {Text} from './Text';

const ANIMATION = {duration: 280, easing: Easing.out(Easing.cubic)};
// The library's parts would announce themselves in English. The dialog and its Close button do that job.
const DECORATIVE = {
  accessible: false,
  accessibilityRole: null,
  accessibilityLabel: null,
};

function Background({style}) {
  return <View style={style} />;
}

function Handle(props) {
  return <BottomSheetHandle {...props} {...DECORATIVE} />;
}

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      {...props}
      {...DECORATIVE}
    />
  );
}

/**
 * A modal bottom sheet that fits its content. `header` replaces the visible title, and
 * `footer` stays in view while the content scrolls.
 * Its content is rendered outside the navigator, so it cannot call useNavigation.
 */
export function Sheet({isVisible, onClose, title, header, footer, children}) {
  const {colors} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const maxHeight =
    useWindowDimensions().height - insets.top - keyboardHeight - SPACING.xxxl;
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isVisible, onClose);
  // A link or a notification can open another screen, which the sheet would cover.
  useBlurHandler(isVisible, onClose);

  useEffect(() => {
    if (isVisible) {
      // A sheet rises only for its own fields, so the screen's keyboard would cover it.
      Keyboard.dismiss();
      modalRef.current.present();
    } else if (isPresentedRef.current) {
      modalRef.current.dismiss();
    }
    isPresentedRef.current = isVisible;
  }, [isVisible]);

  function handleDismiss() {
    if (isPresentedRef.current) {
      isPresentedRef.current = false;
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      {...DECORATIVE}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      // Vertical drags on the content scroll it; the handle and the backdrop dismiss the sheet.
      enableContentPanningGesture={false}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={[styles.background, {backgroundColor: colors.surface}]}
      handleStyle={styles.handle}
      handleIndicatorStyle={[
        styles.indicator,
        {backgroundColor: colors.border},
      ]}
      onDismiss={handleDismiss}>
      <BottomSheetView>
        {/* The backdrop is dark in both themes. */}
        <StatusBar barStyle="light-content" />
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[
            styles.dialog,
            {maxHeight, paddingBottom: Math.max(insets.bottom, SPACING.lg)},
          ]}>
          <View style={styles.header}>
            <View style={styles.title}>
              {header ?? (
                <Text variant={isNarrow ? 'heading' : 'title'} role="heading">
                  {title}
                </Text>
              )}
            </View>
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FieldScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}>
            {children}
          </FieldScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {borderRadius: RADII.sheet, pointerEvents: 'none'},
  handle: {paddingTop: SPACING.sm, paddingBottom: SPACING.md},
  indicator: {width: 36},
  content: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
  dialog: {gap: SPACING.md},
  header: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  title: {flex: 1, justifyContent: 'center'},
});
