import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {BackButton} from '../Common/BackButton';
import {Screen} from '../Common/Screen';
import {Text} from '../Common/Text';
import {StatusBarScrim} from './StatusBarScrim';

const COVER_HEIGHT = 250;
const TOP_BAR_HEIGHT = 60;

/**
 * The frame of every detail screen: `cover` under floating `actions`, then `intro` within the
 * margins, then `children` as sections, and a sticky `actionBar`.
 */
export function DetailLayout({
  title,
  cover,
  actions,
  intro,
  actionBar,
  children,
}) {
  const {colors, isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const [isCoverHidden, setIsCoverHidden] = useState(false);

  function handleScroll({nativeEvent}) {
    setIsCoverHidden(
      nativeEvent.contentOffset.y > COVER_HEIGHT - RADII.sheet - TOP_BAR_HEIGHT,
    );
  }

  return (
    <Screen
      statusBarStyle={
        isCoverHidden && !isDark ? 'dark-content' : 'light-content'
      }>
      <ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={32}
        contentContainerStyle={!actionBar && {paddingBottom: insets.bottom}}
        keyboardShouldPersistTaps="handled">
        <View style={{height: insets.top + COVER_HEIGHT}}>
          {cover}
          <StatusBarScrim />
        </View>
        <View style={[styles.body, {backgroundColor: colors.background}]}>
          <View style={styles.intro}>{intro}</View>
          {children}
        </View>
      </ScrollView>
      <View
        style={[
          styles.topBar,
          {paddingTop: insets.top + SPACING.sm},
          isCoverHidden && {
            backgroundColor: colors.background,
            borderColor: colors.border,
          },
        ]}>
        <BackButton variant="floating" />
        <Text variant="subheading" numberOfLines={1} style={styles.title}>
          {isCoverHidden && title}
        </Text>
        {actions}
      </View>
      {actionBar}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: SPACING.lg,
    marginTop: -RADII.sheet,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.xxl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  intro: {gap: SPACING.lg, paddingHorizontal: SCREEN_MARGIN},
  topBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
    pointerEvents: 'box-none',
  },
  title: {flex: 1, marginLeft: SPACING.xs},
});
