import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {LANGUAGE_NAMES} from '../../Localization/resources';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {BackButton} from '../Common/BackButton';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

/** The controls on the line between the two halves. */
export function ConversationBar({pair, onRotate}) {
  const {t} = useLocale();
  const {colors, shadows} = useTheme();

  return (
    <View style={styles.bar}>
      <BackButton isModal variant="floating" />
      <Touchable
        aria-label={t('conversation.swapSides')}
        onPress={pair.swap}
        style={[
          styles.languages,
          shadows.floating,
          {backgroundColor: colors.surface},
        ]}>
        <Text variant="label">{LANGUAGE_NAMES[pair.sourceLanguage]}</Text>
        <Icon name="swap-vertical" size={18} color="primary" />
        <Text variant="label">{LANGUAGE_NAMES[pair.targetLanguage]}</Text>
      </Touchable>
      <IconButton
        variant="floating"
        icon="sync-outline"
        label={t('conversation.rotate')}
        onPress={onRotate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginVertical: -MIN_TARGET_SIZE / 2,
    paddingHorizontal: SCREEN_MARGIN,
  },
  languages: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: RADII.pill,
  },
});
