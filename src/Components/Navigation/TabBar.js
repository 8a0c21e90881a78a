import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useKeyboardHeight} from '../../Hooks/useKeyboardHeight';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const MAX_TAB_WIDTH = 104;
const MAX_LABEL_SCALE = 1.3;
const ICON_HEIGHT = 28;
const RAISED_SIZE = 60;

function TabIcon({icon, isSelected}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.iconPill,
        isSelected && {backgroundColor: colors.primarySubtle},
      ]}>
      <Icon
        name={isSelected ? icon : `${icon}-outline`}
        size={22}
        color={isSelected ? 'primaryStrong' : 'textSecondary'}
      />
    </View>
  );
}

function RaisedTabIcon({icon, isSelected}) {
  const {colors} = useTheme();

  return (
    <View
      style={[
        styles.raisedDisc,
        {
          backgroundColor: isSelected ? colors.headerStart : colors.accent,
          borderColor: colors.surface,
        },
      ]}>
      <Icon name={icon} size={24} color={isSelected ? 'accent' : 'onAccent'} />
    </View>
  );
}

/** The floating bar. A tab's options are `title`, an Ionicons name as `icon`, and `isRaised`. */
export function TabBar({state, descriptors, navigation}) {
  const {colors, shadows} = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const isKeyboardVisible = useKeyboardHeight() > 0;
  if (isKeyboardVisible) {
    return null;
  }

  function selectTab(route, isSelected) {
    // The tab's stack listens to this event, and returns to its first screen when already selected.
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isSelected && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={[styles.container, {bottom: Math.max(insets.bottom, SPACING.md)}]}>
      <View
        role="tablist"
        style={[
          styles.bar,
          shadows.floating,
          {
            backgroundColor: colors.surface,
            maxWidth: state.routes.length * MAX_TAB_WIDTH,
          },
        ]}>
        {state.routes.map((route, index) => {
          const {title, icon, isRaised} = descriptors[route.key].options;
          const isSelected = index === state.index;
          const IconComponent = isRaised ? RaisedTabIcon : TabIcon;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={title}
              aria-selected={isSelected}
              onPress={() => selectTab(route, isSelected)}
              style={[
                styles.tab,
                isNarrow ? styles.labelWidth : styles.equalWidth,
              ]}>
              <IconComponent icon={icon} isSelected={isSelected} />
              <Text
                variant="micro"
                color={isSelected ? 'primaryStrong' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flex: 1,
    minHeight: 64,
    flexDirection: 'row',
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
  },
  tab: {alignItems: 'center', justifyContent: 'center', gap: 2},
  equalWidth: {flex: 1},
  labelWidth: {flexGrow: 1, flexShrink: 1},
  iconPill: {
    width: 48,
    height: ICON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: ICON_HEIGHT / 2,
  },
  raisedDisc: {
    width: RAISED_SIZE,
    height: RAISED_SIZE,
    // Takes the height of the other icons, so that all labels share one line.
    marginTop: ICON_HEIGHT - RAISED_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: RAISED_SIZE / 2,
  },
});
