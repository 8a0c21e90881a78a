import {PHRASEBOOK} from '../../../dev/fakes/phrasebook';
import {
  getLessonTexts,
  buildQuiz,
} from '../../../src/Services/Language/lessons';

test('each question offers its meaning among four distinct options', () => {
  const cards = ['1', '2', '3', '4', '5'].map(digit => ({
    text: `th-${digit}`,
    meaning: digit,
  }));

  const questions = buildQuiz(cards);

  expect(questions).toHaveLength(5);
  for (const {card, options} of questions) {
    expect(new Set(options).size).toBe(4);
    expect(options).toContain(card.meaning);
  }
});

test('second meaning of the same Thai text is not a wrong option', () => {
  const cards = [
    {text: 'สวัสดี', meaning: 'Hello'},
    {text: 'สวัสดี', meaning: 'Goodbye'},
    {text: 'ขอบคุณ', meaning: 'Thank you'},
  ];

  const {options} = buildQuiz(cards).find(({card}) => card.meaning === 'Hello');

  expect(options).not.toContain('Goodbye');
});

test('lesson without Russian texts shows the English ones', () => {
  expect(getLessonTexts(PHRASEBOOK.lessons[0], 'ru')).toEqual({
    title: 'First words',
    summary: 'Greet and thank people.',
    note: undefined,
  });
});
