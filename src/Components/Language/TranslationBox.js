import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {isSentence} from '../../Services/Language/translation';
import {ROUTES} from '../../Services/routeNames';
import {RADII, SPACING} from '../../Theme/layout';
import {Badge} from '../Common/Badge';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';

function TranslatedText({translation, voice}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {text, romanised, translationSource, targetLanguage} = translation;

  return (
    <>
      <Badge
        tone={translationSource === 'phrasebook' ? 'success' : 'warning'}
        icon={
          translationSource === 'phrasebook'
            ? 'book-outline'
            : 'alert-circle-outline'
        }
        label={t(`translator.sources.${translationSource}`)}
        style={styles.badge}
      />
      <Text variant={isSentence(translation) ? 'title' : 'heading'} selectable>
        {text}
      </Text>
      {Boolean(romanised) && <Text color="textSecondary">{romanised}</Text>}
      {isSentence(translation) ? (
        <View style={styles.actions}>
          <Button
            isSmall
            icon="expand-outline"
            label={t('translator.show')}
            onPress={() =>
              navigation.navigate(ROUTES.PHRASE_CARD, {translation})
            }
            style={styles.show}
          />
          {voice.canSpeak(targetLanguage) && (
            <IconButton
              variant="floating"
              icon="volume-high-outline"
              label={t('speech.speak')}
              onPress={() => voice.speak(text, targetLanguage)}
            />
          )}
        </View>
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('translator.glossWarning')}
        </Text>
      )}
    </>
  );
}

/** The result of a translation; `translation` is null before there is one. */
export function TranslationBox({translation, voice}) {
  const {t} = useLocale();
  const {colors} = useTheme();

  return (
    <View
      testID="translation"
      aria-live="polite"
      style={[styles.box, {backgroundColor: colors.primarySubtle}]}>
      {!translation && (
        <Text color="textSecondary">{t('translator.emptyResult')}</Text>
      )}
      {translation?.text === null && (
        <>
          <Text variant="subheading">{t('translator.none')}</Text>
          <Text color="textSecondary">
            {translation.isLocalOnly
              ? t('translator.offlineHint')
              : t('translator.noneHint')}
          </Text>
        </>
      )}
      {Boolean(translation?.text) && (
        <TranslatedText translation={translation} voice={voice} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 96,
    gap: SPACING.xs,
    padding: SPACING.lg,
    borderRadius: RADII.card,
  },
  badge: {alignSelf: 'flex-start'},
  actions: {flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.sm},
  show: {flex: 1},
});
