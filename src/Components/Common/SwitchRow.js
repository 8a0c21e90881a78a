import {StyleSheet, Switch, View} from 'react-native';
import {useTheme} from '../../Hooks/useTheme';
import {MIN_TARGET_SIZE, SPACING} from '../../Theme/layout';
import {Text} from './Text';

export function SwitchRow({title, subtitle, isOn, onChange}) {
  const {colors} = useTheme();

  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </View>
      <Switch
        aria-label={title}
        value={isOn}
        onValueChange={onChange}
        thumbColor={colors.onHeader}
        trackColor={{false: colors.borderStrong, true: colors.primary}}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: {flex: 1},
});
