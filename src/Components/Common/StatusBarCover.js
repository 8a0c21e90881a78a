import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../../Hooks/useTheme';

/** Keeps the status bar legible on a screen whose header scrolls away. */
export function StatusBarCover() {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.cover,
        {height: insets.top, backgroundColor: colors.headerStart},
      ]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {position: 'absolute', top: 0, left: 0, right: 0},
});
