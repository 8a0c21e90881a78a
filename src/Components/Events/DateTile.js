import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {formatDay} from '../../Services/formatting';
import {RADII, SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';

export function DateTile({day}) {
  const {colors} = useTheme();
  const {language} = useLocale();

  return (
    <View
      aria-hidden
      style={[styles.tile, {backgroundColor: colors.background}]}>
      <Text variant="micro" color="event">
        {formatDay(day, language, 'shortMonth').toUpperCase()}
      </Text>
      <Text variant="heading">{formatDay(day, language, 'dayOfMonth')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 48,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.thumbnail,
  },
});
