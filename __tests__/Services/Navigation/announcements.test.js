import {createI18n} from '../../../src/Localization/i18n';
import {buildAnnouncement} from '../../../src/Services/Navigation/announcements';

const LOCALE = {t: createI18n('en').t, language: 'en'};
const ROUTE = {
  turns: [
    {kind: 'turnLeft', distanceM: 1500},
    {kind: 'finish', distanceM: 2000},
  ],
};

const announceAt = progressM =>
  buildAnnouncement(ROUTE, {status: 'onRoute', progressM}, LOCALE);

test.each([
  [0, 'Turn left in 1.5 kilometres'],
  [1400, 'Turn left in 100 metres'],
  [1480, 'Turn left'],
  [1600, 'The finish is in 400 metres'],
])('announcement at %d m is "%s"', (progressM, expectedText) => {
  expect(announceAt(progressM).text).toBe(expectedText);
});

test('a turn has three announcements however many fixes precede it', () => {
  const ids = Array.from({length: 150}, (_, step) => announceAt(step * 10).id);

  expect(new Set(ids).size).toBe(3);
});
