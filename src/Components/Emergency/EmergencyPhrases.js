import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useLocale} from '../../Hooks/useLocale';
import {EMERGENCY_PHRASE_KEYS} from '../../Services/emergency';
import {SPACING} from '../../Theme/layout';
import {RowGroup} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {SayInThaiButton} from '../Places/SayInThaiButton';

/** Each phrase opens in large Thai type, to show to a bystander. */
export function EmergencyPhrases() {
  const {t, language} = useLocale();
  const [phraseKey, setPhraseKey] = useState(EMERGENCY_PHRASE_KEYS[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const getThai = key => t(`emergency.phrases.${key}`, {lng: 'th'});
  const getMeaning = key =>
    t(`emergency.phrases.${key}`, {lng: language === 'th' ? 'en' : language});

  function showPhrase(key) {
    setPhraseKey(key);
    setIsSheetVisible(true);
  }

  return (
    <Section title={t('emergency.showInThai')}>
      <RowGroup>
        {EMERGENCY_PHRASE_KEYS.map(key => (
          <ListRow
            key={key}
            title={getMeaning(key)}
            subtitle={getThai(key)}
            trailing={<Icon name="expand-outline" size={18} color="primary" />}
            onPress={() => showPhrase(key)}
          />
        ))}
      </RowGroup>
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={getMeaning(phraseKey)}
        footer={<SayInThaiButton text={getThai(phraseKey)} />}>
        <Text variant="metricLarge" align="center" style={styles.phrase}>
          {getThai(phraseKey)}
        </Text>
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create({
  phrase: {paddingVertical: SPACING.xxxl},
});
