import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {BackButton} from './BackButton';
import {HeaderGradient} from './HeaderGradient';
import {Text} from './Text';

/** The gradient block at the top of a screen, clear of the status bar. */
export function HeaderSurface({children}) {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.surface, {paddingTop: insets.top + SPACING.sm}]}>
      <HeaderGradient />
      {children}
    </View>
  );
}

/** `leading` defaults to the back button; `children` appear under the title row. */
export function ScreenHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  children,
}) {
  const isNarrow = useIsNarrowScreen();
  const lineCount = isNarrow ? 3 : 2;
  const isTitleSmall = Boolean(leading) && (isNarrow || Boolean(subtitle));

  return (
    <HeaderSurface>
      <View style={styles.row}>
        {leading}
        <View style={styles.titles}>
          <Text
            variant={isTitleSmall ? 'heading' : 'title'}
            color="onHeader"
            role="heading"
            numberOfLines={lineCount}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="caption"
              color="onHeaderMuted"
              numberOfLines={lineCount}>
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xl,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  titles: {flex: 1},
});
