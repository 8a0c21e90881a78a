import {listPhrases, renderPhrase} from './phrases';

const OPTION_COUNT = 4;
const PASS_RATIO = 0.7;

export const getPassScore = questionCount =>
  Math.ceil(questionCount * PASS_RATIO);

/** Returns the lesson's `title`, `summary` and `note` in `language`, or else in English. */
export function getLessonTexts({title, summary, note}, language) {
  const selectText = texts => texts?.[language] ?? texts?.en;
  return {
    title: selectText(title),
    summary: selectText(summary),
    note: selectText(note),
  };
}

export function isLessonPassed(lesson, progress) {
  return (progress?.bestScore ?? 0) >= getPassScore(lesson.phrases.length);
}

/** Returns the lesson's cards, `{text, romanised, meaning, audioUrl}`, with meanings in `language`. */
export function listLessonCards(phrasebook, lesson, {language, speaker}) {
  return lesson.phrases.map(({phraseId, audioUrl}) => {
    const [phrase] = listPhrases(phrasebook, [phraseId]);
    const {texts, romanised} = renderPhrase(phrase, {speaker});
    return {text: texts.th, romanised, meaning: texts[language], audioUrl};
  });
}

function shuffleItems(items) {
  return items
    .map(item => ({item, sortKey: Math.random()}))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({item}) => item);
}

/** Returns one `{card, options}` per card, in random order. Exactly one option is a meaning of the card's text. */
export function buildQuiz(cards) {
  return shuffleItems(cards).map(card => {
    const otherMeanings = cards
      .filter(
        other => other.text !== card.text && other.meaning !== card.meaning,
      )
      .map(other => other.meaning);
    const distractors = shuffleItems([...new Set(otherMeanings)]).slice(
      0,
      OPTION_COUNT - 1,
    );
    return {card, options: shuffleItems([card.meaning, ...distractors])};
  });
}
