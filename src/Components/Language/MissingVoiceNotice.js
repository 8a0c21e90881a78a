import {useLocale} from '../../Hooks/useLocale';
import {Notice} from '../Common/Notice';

/** Says why nothing is spoken in `language`. Renders nothing when the phone has that voice. */
export function MissingVoiceNotice({voice, language, style}) {
  const {t} = useLocale();
  return (
    voice.isMissing(language) && (
      <Notice
        icon="volume-mute-outline"
        title={t('speech.noVoice', {
          language: t(`speech.languages.${language}`),
        })}
        message={t('speech.noVoiceHint')}
        style={style}
      />
    )
  );
}
