import {useState} from 'react';

import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SearchField} from '../../Components/Common/SearchField';
import {LanguageSettingsButton} from '../../Components/Language/LanguageSettingsSheet';
import {PhrasebookGate} from '../../Components/Language/PhrasebookGate';
import {PhraseBrowser} from '../../Components/Language/PhraseBrowser';
import {useLocale} from '../../Hooks/useLocale';

export function PhrasebookScreen() {
  const {t} = useLocale();
  const [query, setQuery] = useState('');

  return (
    <Screen>
      <ScreenHeader
        title={t('phrasebook.title')}
        subtitle={t('phrasebook.subtitle')}
        trailing={<LanguageSettingsButton />}>
        <SearchField
          placeholder={t('phrasebook.search')}
          value={query}
          onChangeText={setQuery}
        />
      </ScreenHeader>
      <PhrasebookGate>
        <PhraseBrowser query={query} onClearQuery={() => setQuery('')} />
      </PhrasebookGate>
    </Screen>
  );
}
