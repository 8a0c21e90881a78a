const path = require('node:path');
const {test} = require('../support/fixtures');
const {createMember, getOwnMember} = require('../support/members');
const {
  addReviewPhoto,
  fillReview,
  openQuestion,
  openReviewForm,
  postAnswer,
  postQuestion,
  postReview,
  uploadPhoto,
} = require('../support/posts');
const {captureScreen} = require('../support/screenshots');

const PHOTO_PATH = path.join(
  __dirname,
  '../../src/Assets/Illustrations/temple-sunset.webp',
);
const QUESTION_TITLE = 'What’s the cheapest way from the airport to Kata?';
const EXTERNAL_REVIEW = {
  id: '1',
  source: 'Sample source',
  authorName: 'Lena',
  rating: 4.5,
  text: 'Free to enter, with sarongs to borrow at the door.',
  url: 'https://example.com/reviews/1',
  photos: [],
  publishedAt: '2026-11-02',
};

async function postSampleReviews(app) {
  const nok = await createMember(app, 'Nok S.', 'local');
  await postReview(app, await createMember(app, 'Ravi K.'), 'Wat Chalong', {
    rating: 3,
    body: 'Very busy by ten.',
  });
  for (const name of ['Tom H.', 'Jonas Maximilian Mustermann']) {
    await postReview(
      app,
      await createMember(app, name, 'expat'),
      'Wat Chalong',
      {
        rating: 5,
        body: 'Calm and beautifully kept. We borrowed a sarong at the door.',
      },
    );
  }
  await postReview(app, nok, 'Wat Chalong', {
    rating: 5,
    body: 'Come early, before the tour buses. The top terrace of the chedi catches the breeze.',
    photoIds: [await uploadPhoto(nok, PHOTO_PATH)],
  });
}

async function postSampleQuestions(app) {
  const emma = await createMember(app, 'Annabella Christiansen-Lindqvist');
  const nok = await createMember(app, 'Nok', 'local');
  const tom = await createMember(app, 'Tom', 'expat');
  await postQuestion(tom, {
    title: 'Where can I eat vegan in Old Town?',
    tags: ['food'],
  });
  const questionId = await postQuestion(emma, {
    title: QUESTION_TITLE,
    body: 'We land at noon with two backpacks.',
    tags: ['transport', 'beaches'],
  });
  await postAnswer(tom, questionId, 'A shared minivan leaves once it is full.');
  const answerId = await postAnswer(
    nok,
    questionId,
    'Take the Smart Bus down the west coast. It takes about two hours.',
  );
  await tom.put(`/answers/${answerId}/vote`);
}

test('reviews', async ({app, page}) => {
  await page.route('**/external-reviews', route =>
    route.fulfill({json: {items: [EXTERNAL_REVIEW]}}),
  );
  await postSampleReviews(app);
  await app.launchLoaded({clockOffsetMs: 0});
  await app.signIn();
  await app.openPlace('Wat Chalong');
  await app.openTab('From the web');
  await captureScreen(app, 'reviews-web', {height: 2800});
  await app.press('Write a review: Reviews');
  await app.press('Post review');
  await captureScreen(app, 'reviews-form-errors');
  await fillReview(app, 'The firecrackers made us jump.');
  await addReviewPhoto(app, PHOTO_PATH);
  await captureScreen(app, 'reviews-form');
  await app.updateDevice({isAirplaneMode: true});
  await app.press('Post review');
  await app.press('Write a review: Reviews');
  await captureScreen(app, 'reviews-second-attempt');
  await app.press('Back');
  await app.press('See all reviews');
  await captureScreen(app, 'reviews-list-offline');
  await app.press('Report Nok S.’s review');
  await captureScreen(app, 'reviews-report');
});

test('questions', async ({app, page}) => {
  await postSampleQuestions(app);
  await app.launchLoaded({clockOffsetMs: 0});
  await app.openTab('Community');
  await captureScreen(app, 'questions-feed');
  await page.getByRole('searchbox').fill('snowboard');
  await app.getHeading('Nobody has asked that').waitFor();
  await captureScreen(app, 'questions-no-matches');
  await app.press('Ask');
  await captureScreen(app, 'questions-ask');
  await app.press('Back');
  await openQuestion(app, QUESTION_TITLE);
  await captureScreen(app, 'questions-thread');
  await app.updateDevice({isAirplaneMode: true});
  await app.press('Write an answer');
  await page
    .getByRole('textbox', {name: 'Your answer'})
    .fill('The bus takes cards.');
  await captureScreen(app, 'questions-answer-offline');
});

test('refused review', async ({app}) => {
  await openReviewForm(app, 'Promthep Cape');
  await postReview(app, await getOwnMember(app), 'Promthep Cape', {
    rating: 2,
    body: 'Too crowded at sunset.',
  });
  await fillReview(app, 'Walk down the path for some space.');
  await app.press('Post review');
  await app.getButton('Edit your review').waitFor();
  await captureScreen(app, 'reviews-refused', {height: 2800});
  await app.getButton('Options for your review').first().click();
  await captureScreen(app, 'reviews-menu');
  await app.press('Close');
  await app.press('Edit your review');
  await captureScreen(app, 'reviews-replace');
});

test('question failures', async ({app, page}) => {
  const title = 'Is the Rawai pier open on Sundays?';
  await postQuestion(await createMember(app, 'Mia B.'), {title});
  await app.launchLoaded({clockOffsetMs: 0});
  await app.updateDevice({isAirplaneMode: true});
  await app.openTab('Community');
  await captureScreen(app, 'questions-error');
  // The request gets no response, so the feed stays in its loading state.
  await page.route('**/api/v1/questions?*', () => {});
  await app.updateDevice({isAirplaneMode: false});
  await page.getByRole('searchbox').fill('pier');
  await captureScreen(app, 'questions-loading', {isMoving: true});
  await page.unroute('**/api/v1/questions?*');
  await page.route('**/api/v1/questions/*', route => route.abort());
  await openQuestion(app, title);
  await captureScreen(app, 'questions-thread-error');
  await page.route('**/api/v1/questions/*', route =>
    route.fulfill({status: 404, json: {code: 'not_found', message: ''}}),
  );
  await app.press('Retry');
  await captureScreen(app, 'questions-removed');
});
