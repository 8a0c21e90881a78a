import {StyleSheet, View} from 'react-native';

import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {formatDistance} from '../../Services/formatting';
import {getUpcomingTurns} from '../../Services/Navigation/turns';
import {getCompassPoint} from '../../Services/Tracks/trackText';
import {LIGHT_COLORS} from '../../Theme/colors';
import {RADII, SPACING} from '../../Theme/layout';
import {TURN_ICONS} from '../../Theme/trailTheme';
import {HeaderGradient} from '../Common/HeaderGradient';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

function describeTurns({turns}, progressM, locale) {
  const {t} = locale;
  const [next, following] = getUpcomingTurns(turns, progressM);
  return {
    icon: TURN_ICONS[next.kind],
    title: formatDistance(next.distanceM - progressM, locale),
    message: t(`navigation.turns.${next.kind}`),
    footer: following && {
      icon: TURN_ICONS[following.kind],
      text: t(`navigation.followingTurns.${following.kind}`, {
        distance: formatDistance(following.distanceM - next.distanceM, locale),
      }),
    },
  };
}

function describeGuidance({route, guidance, name, isWalk}, locale) {
  const {t} = locale;
  const {status, progressM, wayBack} = guidance;
  switch (status) {
    case 'onRoute':
      return describeTurns(route, progressM, locale);
    case 'offRoute':
      return {
        icon: 'warning-outline',
        title: t(isWalk ? 'navigation.offRoute' : 'navigation.offTrail'),
        message: t('navigation.routeDistance', {
          distance: formatDistance(wayBack.distanceM, locale),
        }),
        footer: {
          icon: 'compass-outline',
          text: t('navigation.head', {
            direction: t(
              `navigation.compass.${getCompassPoint(wayBack.bearingDeg)}`,
            ),
          }),
        },
      };
    case 'wrongWay':
      return {
        icon: TURN_ICONS.turnAround,
        title: t('navigation.turns.turnAround'),
        message: t('navigation.wrongWay'),
      };
    case 'arrived':
      return {
        icon: TURN_ICONS.finish,
        title: t('navigation.arrived'),
        message: name,
      };
    default:
      return {
        icon: 'mdi:crosshairs-gps',
        title: t('location.searching'),
        message: t('navigation.openSky'),
      };
  }
}

/** The next turn and the one after it, or whatever the user has to do instead. */
export function TurnBanner(props) {
  const {status} = props.guidance;
  const {icon, title, message, footer} = describeGuidance(props, useLocale());
  const isOffRoute = status === 'offRoute';
  const isNarrow = useIsNarrowScreen();
  const compactStyle = isNarrow && styles.compact;

  return (
    <View
      testID="turn-banner"
      style={[styles.banner, isOffRoute && styles.offRoute]}>
      {!isOffRoute && <HeaderGradient />}
      <View
        accessible
        role={isOffRoute ? 'alert' : undefined}
        style={[styles.main, compactStyle]}>
        <Icon
          name={icon}
          size={isNarrow ? 32 : 48}
          color={isOffRoute ? 'onHeader' : 'accent'}
        />
        <View style={styles.texts}>
          <Text
            variant={
              status === 'onRoute' && !isNarrow ? 'metricLarge' : 'metric'
            }
            color="onHeader">
            {title}
          </Text>
          {/* The distances change each second, so only the instruction is announced. */}
          <Text
            variant={isNarrow ? 'label' : 'subheading'}
            color="onHeader"
            aria-live={isOffRoute ? 'off' : 'polite'}
            numberOfLines={3}>
            {message}
          </Text>
        </View>
      </View>
      {footer && (
        <View style={[styles.footer, compactStyle]}>
          <Icon name={footer.icon} color="onHeader" />
          <Text
            variant={isNarrow ? 'micro' : 'label'}
            color="onHeader"
            style={styles.texts}>
            {footer.text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {borderRadius: RADII.sheet, overflow: 'hidden'},
  // The dark theme's danger colour is too pale for white text.
  offRoute: {backgroundColor: LIGHT_COLORS.danger},
  main: {
    minHeight: 104,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
  },
  compact: {
    minHeight: 0,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    backgroundColor: `${LIGHT_COLORS.photoBackdrop}33`,
  },
});
