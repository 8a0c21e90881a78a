import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII} from '../../Theme/layout';
import {IconButton} from './IconButton';
import {Text} from './Text';

const MAX_COUNT = 99;

export function CountBadge({count, style}) {
  const {colors} = useTheme();
  return (
    count > 0 && (
      <View style={[styles.badge, {backgroundColor: colors.accent}, style]}>
        <Text variant="micro" color="onAccent" allowFontScaling={false}>
          {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
        </Text>
      </View>
    )
  );
}

/** A header button with a count of new items. */
export function CountButton({count, label, ...props}) {
  const {t} = useLocale();
  return (
    <View>
      <IconButton
        variant="header"
        label={
          count > 0 ? t('notifications.labelWithCount', {label, count}) : label
        }
        {...props}
      />
      <View aria-hidden style={styles.corner}>
        <CountBadge count={count} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
  },
  corner: {position: 'absolute', top: -3, right: -3, pointerEvents: 'none'},
});
