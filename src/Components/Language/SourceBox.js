import {StyleSheet, TextInput, View} from 'react-native';

import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {MAX_TRANSLATION_LENGTH} from '../../Services/Language/translation';
import {SPACING} from '../../Theme/layout';
import {getInputFont} from '../../Theme/typography';
import {Button} from '../Common/Button';
import {Card} from '../Common/Card';
import {IconButton} from '../Common/IconButton';

export function SourceBox({text, isBusy, onChangeText, onSubmit}) {
  const {t, language} = useLocale();
  const {colors} = useTheme();

  return (
    <Card style={styles.card}>
      <TextInput
        aria-label={t('translator.input')}
        placeholder={t('translator.placeholder')}
        placeholderTextColor={colors.textSecondary}
        value={text}
        onChangeText={onChangeText}
        onSubmitEditing={onSubmit}
        maxLength={MAX_TRANSLATION_LENGTH}
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="go"
        style={[
          styles.input,
          getInputFont(language),
          {color: colors.textPrimary},
        ]}
      />
      <View style={styles.actions}>
        {text !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            label={t('translator.clear')}
            onPress={() => onChangeText('')}
          />
        )}
        <Button
          isSmall
          icon="arrow-forward"
          label={t('translator.submit')}
          isDisabled={text.trim() === ''}
          isBusy={isBusy}
          onPress={onSubmit}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.lg, gap: SPACING.sm},
  input: {
    fontSize: 20,
    minHeight: 64,
    maxHeight: 180,
    padding: 0,
    textAlignVertical: 'top',
  },
  actions: {flexDirection: 'row', justifyContent: 'flex-end', gap: SPACING.sm},
});
