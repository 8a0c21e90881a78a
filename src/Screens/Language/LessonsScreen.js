import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {LanguageSettingsButton} from '../../Components/Language/LanguageSettingsSheet';
import {PhrasebookGate} from '../../Components/Language/PhrasebookGate';
import {LessonList} from '../../Components/Lessons/LessonList';
import {useLocale} from '../../Hooks/useLocale';

export function LessonsScreen() {
  const {t} = useLocale();

  return (
    <Screen>
      <ScreenHeader
        title={t('lessons.title')}
        subtitle={t('lessons.subtitle')}
        trailing={<LanguageSettingsButton />}
      />
      <PhrasebookGate>
        <LessonList />
      </PhrasebookGate>
    </Screen>
  );
}
