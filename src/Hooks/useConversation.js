import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectPhrasebook} from '../Reducers/phrasebookSlice';
import {selectSpeechSettings} from '../Reducers/speechSettingsSlice';
import {listPhrases, translatePhrase} from '../Services/Language/phrases';
import {findUnfilledPhrase, isSentence} from '../Services/Language/translation';
import {useRecognizer} from './useRecognizer';
import {useTranslator} from './useTranslator';
import {useVoice} from './useVoice';

const THAI_OPENER_IDS = ['hello', 'yes', 'no', 'thank-you'];
const VISITOR_OPENER_IDS = ['hello', 'how-much', 'thank-you', 'yes', 'no'];

/** A conversation between the two languages of `pair`. `draft` is `{language, phrase?}` while someone types. */
export function useConversation(pair) {
  const phrasebook = useSelector(selectPhrasebook);
  const {speaker} = useSelector(selectSpeechSettings);
  const voice = useVoice();
  const recognizer = useRecognizer();
  const translator = useTranslator(speakTranslation);
  const [draft, setDraft] = useState(null);
  const {translation, pendingRequest} = translator;

  function speakTranslation(spoken) {
    if (isSentence(spoken)) {
      voice.speak(spoken.text, spoken.targetLanguage);
    }
  }

  function getDirection(language) {
    return {
      sourceLanguage: language,
      targetLanguage:
        language === pair.sourceLanguage
          ? pair.targetLanguage
          : pair.sourceLanguage,
      speaker: language === 'th' ? null : speaker,
    };
  }

  function listReplies(language) {
    if (
      translation?.sourceLanguage === language &&
      translation.suggestions.length > 0 &&
      !isSentence(translation)
    ) {
      return translation.suggestions;
    }
    const [heardPhrase] = listPhrases(
      phrasebook,
      translation?.targetLanguage === language ? [translation.phraseId] : [],
    );
    const openerIds = language === 'th' ? THAI_OPENER_IDS : VISITOR_OPENER_IDS;
    const replyIds = heardPhrase?.replyIds.length
      ? heardPhrase.replyIds
      : openerIds;
    return listPhrases(phrasebook, replyIds).map(phrase =>
      translatePhrase(phrase, getDirection(language)),
    );
  }

  function startDraft(language, phrase) {
    recognizer.cancel();
    setDraft({language, phrase});
  }

  function sendReply(reply) {
    const unfilledPhrase = findUnfilledPhrase(phrasebook, reply);
    if (unfilledPhrase) {
      startDraft(reply.sourceLanguage, unfilledPhrase);
    } else {
      recognizer.cancel();
      translator.showTranslation(reply);
    }
  }

  /** `text` is the number when the draft has a phrase. */
  function sendDraft(text) {
    const direction = getDirection(draft.language);
    setDraft(null);
    if (draft.phrase) {
      translator.showTranslation(
        translatePhrase(draft.phrase, {...direction, number: text}),
      );
    } else {
      translator.translate(text, direction);
    }
  }

  async function listen(language) {
    const text = await recognizer.listen(language);
    if (text) {
      translator.translate(text, getDirection(language));
    }
  }

  return {
    translation,
    pendingRequest,
    draft,
    voice,
    recognizer,
    listReplies,
    listen,
    sendReply,
    startDraft,
    sendDraft,
    discardDraft: () => setDraft(null),
    replay: () => speakTranslation(translation),
  };
}
