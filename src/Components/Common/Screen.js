import {useIsFocused} from '@react-navigation/native';
import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {BOTTOM_SCROLL_INSET, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {FieldScrollView} from './FieldScrollView';

/** The root of every screen. Android is edge-to-edge, so both platforms avoid the keyboard by padding. */
export function Screen({
  statusBarStyle = 'light-content',
  backgroundColor = 'background',
  children,
}) {
  const {colors} = useTheme();
  const isFocused = useIsFocused();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {backgroundColor: colors[backgroundColor]}]}>
      {isFocused && <StatusBar barStyle={statusBarStyle} />}
      {children}
    </KeyboardAvoidingView>
  );
}

/** A screen's scrolling body. `isFullBleed` leaves the side margins to its children. */
export function ScreenScroll({
  isFullBleed = false,
  contentContainerStyle,
  ...props
}) {
  return (
    <FieldScrollView
      contentContainerStyle={[
        styles.content,
        !isFullBleed && styles.inset,
        contentContainerStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: BOTTOM_SCROLL_INSET,
  },
  inset: {paddingHorizontal: SCREEN_MARGIN},
});
