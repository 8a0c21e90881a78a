import {StyleSheet, View} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Text} from '../Common/Text';

/** Part of the map, so it keeps its size like the map's own labels. */
export function MapAttribution({style}) {
  const {colors} = useTheme();
  const {t} = useLocale();

  return (
    <View style={[styles.pill, {backgroundColor: colors.surface}, style]}>
      <Text variant="caption" allowFontScaling={false} style={styles.text}>
        {t('attributions.openStreetMap.title')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: SPACING.sm,
    bottom: SPACING.sm,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
  text: {fontSize: 10, lineHeight: 16},
});
