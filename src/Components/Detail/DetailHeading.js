import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../Theme/layout';
import {Icon} from '../Common/Icon';
import {Text} from '../Common/Text';

const MAX_DISPLAY_TITLE_LENGTH = 20;

export function DetailHeading({
  icon,
  color,
  categoryLabel,
  details,
  title,
  subtitle,
  trailing,
  children,
}) {
  return (
    <View style={styles.heading}>
      <View style={styles.categoryRow}>
        <Icon name={icon} size={18} color={color} />
        <Text variant="label" color={color} style={styles.category}>
          {categoryLabel}
          {Boolean(details) && (
            <Text
              variant="caption"
              color="textSecondary">{` · ${details}`}</Text>
          )}
        </Text>
        {trailing}
      </View>
      <Text
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        role="heading"
        selectable>
        {title}
      </Text>
      {Boolean(subtitle) && (
        <Text color="textSecondary" selectable>
          {subtitle}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: SPACING.xs},
  categoryRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  category: {flex: 1},
});
