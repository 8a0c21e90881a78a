import {useLocale} from '../../Hooks/useLocale';
import {useVoice} from '../../Hooks/useVoice';
import {Button} from '../Common/Button';

/** Speaks the Thai `text`. Renders nothing on a phone without a Thai voice. */
export function SayInThaiButton({text, style}) {
  const {t} = useLocale();
  const voice = useVoice();

  return (
    voice.canSpeak('th') && (
      <Button
        variant="accent"
        icon="volume-high-outline"
        label={t('driver.sayInThai')}
        onPress={() => voice.speak(text, 'th')}
        style={style}
      />
    )
  );
}
