import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {RADII, SPACING} from '../../Theme/layout';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';

/** The direction of translation, for a header. */
export function LanguageBar({sourceLanguage, targetLanguage, onSwap}) {
  const {t} = useLocale();
  const {colors} = useTheme();

  return (
    <View style={[styles.bar, {backgroundColor: colors.headerControl}]}>
      <Text
        variant="subheading"
        color="onHeader"
        align="center"
        style={styles.name}>
        {LANGUAGE_NAMES[sourceLanguage]}
      </Text>
      <IconButton
        variant="floating"
        icon="swap-horizontal"
        label={t('translator.swap')}
        onPress={onSwap}
      />
      <Text
        variant="subheading"
        color="onHeader"
        align="center"
        style={styles.name}>
        {LANGUAGE_NAMES[targetLanguage]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
  },
  name: {flex: 1},
});
