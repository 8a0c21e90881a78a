import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {SPACING} from '../../Theme/layout';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** `leading` and `trailing` elements replace the icon and the chevron. `detail` is a third line. */
export function ListRow({
  title,
  subtitle,
  detail,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  style,
  ...props
}) {
  const isNarrow = useIsNarrowScreen();
  const valueText = Boolean(value) && (
    <Text variant="caption" color="textSecondary">
      {value}
    </Text>
  );
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && (
    <Icon name="chevron-forward" size={18} color="textSecondary" />
  );

  return (
    <Container style={[styles.row, style]} {...props}>
      {leading ??
        (icon && (
          <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />
        ))}
      <View style={styles.texts}>
        <Text
          variant={subtitle ? 'label' : 'body'}
          color={isDestructive ? 'danger' : 'textPrimary'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {Boolean(detail) && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
        {isNarrow && valueText}
      </View>
      {!isNarrow && valueText}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
  texts: {flex: 1},
});
