import {isSentence} from './translation';

function describeOwnTurn(translation, t) {
  if (isSentence(translation)) {
    return {
      caption: t('conversation.youSaid'),
      text: translation.sourceText,
      detail: translation.romanised,
    };
  }
  const hint = translation.text
    ? t('conversation.sentAsWords')
    : t('conversation.notTranslated');
  return {
    caption: t('conversation.youSaid'),
    text: translation.sourceText,
    warning:
      translation.suggestions.length > 0 ? t('conversation.pickSimilar') : hint,
  };
}

function describeOtherTurn({text, translationSource}, t) {
  return {
    caption:
      translationSource === 'phrasebook'
        ? t('conversation.theySaid')
        : t(`translator.sources.${translationSource}`),
    text,
    warning:
      translationSource === 'dictionary' ? t('translator.glossWarning') : null,
  };
}

function describeTurn({translation, pendingRequest, recognizer}, language, t) {
  if (pendingRequest?.sourceLanguage === language) {
    return {caption: t('conversation.translating'), text: pendingRequest.text};
  }
  if (translation?.sourceLanguage === language) {
    return describeOwnTurn(translation, t);
  }
  if (translation?.text) {
    return describeOtherTurn(translation, t);
  }
  return {
    text:
      recognizer.availability === 'available'
        ? t('conversation.invitation')
        : t('conversation.textInvitation'),
  };
}

/** Returns `{caption?, text, detail?, warning?}`: what the speaker of `language` reads. */
export function describeConversation(conversation, language, t) {
  const {session, failure} = conversation.recognizer;
  if (session?.language === language) {
    return {caption: t('conversation.listening'), text: session.text || '…'};
  }
  const description = describeTurn(conversation, language, t);
  return failure?.language === language
    ? {...description, warning: t(`speech.failures.${failure.reason}`)}
    : description;
}
