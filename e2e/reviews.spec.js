const {expect, test} = require('./support/fixtures');
const {createMember, getOwnMember} = require('./support/members');
const {
  addReviewPhoto,
  fillReview,
  openReviewForm,
  postReview,
} = require('./support/posts');

test('review with a photo written offline is posted after a restart, and can be deleted', async ({
  app,
  page,
}) => {
  await openReviewForm(app, 'Kamala Beach');
  await app.updateDevice({isAirplaneMode: true});
  await fillReview(app, 'Quiet at the northern end.');
  await addReviewPhoto(app);
  await app.getButton('Remove photo 1').waitFor();
  await app.press('Post review');
  await app.waitUntilPersisted('northern end');
  await app.restart();
  await app.openPlace('Kamala Beach');
  const photoResponse = page.waitForResponse('**/review-photos/*');

  await app.updateDevice({isAirplaneMode: false});

  expect((await photoResponse).status()).toBe(200);
  const rating = page.getByRole('img', {name: 'Rated 4.0 by 1 member'});
  await expect(rating.first()).toBeVisible();
  await app.press('Options for your review');
  await app.press('Delete');
  await app.press('Delete for good');
  await expect(app.getText('No member reviews yet')).toBeVisible();
});

test('review that the server refuses as a second one can replace the first', async ({
  app,
}) => {
  await openReviewForm(app, 'Surin Beach');
  await postReview(app, await getOwnMember(app), 'Surin Beach', {
    rating: 2,
    body: 'Written on another phone.',
  });
  await fillReview(app, 'Better than I remembered.');
  await app.press('Post review');
  await expect(
    app.getText('You already reviewed this place').first(),
  ).toBeVisible();
  await expect(app.getText('Written on another phone.')).toBeVisible();

  await app.press('Edit your review');
  await app.press('Save');

  await expect(app.getText('Written on another phone.')).toHaveCount(0);
  await expect(app.getText('Waiting to send')).toHaveCount(0);
  await expect(app.getText('Not posted')).toHaveCount(0);
  await expect(app.getText('Better than I remembered.')).toBeVisible();
});

test('guest’s report is sent after signing in', async ({app, page}) => {
  const reviewId = await postReview(
    app,
    await createMember(app, 'Max'),
    'Patong Beach',
    {rating: 5, body: 'Cheap jet skis, call me.'},
  );
  await app.launchLoaded();
  await app.openPlace('Patong Beach');
  const response = page.waitForResponse(`**/reports/review/${reviewId}`);

  await app.press('Report Max’s review');
  await page.getByRole('radio', {name: 'Spam or advertising'}).click();
  await app.press('Send report');
  await app.getHeading('What’s wrong?').waitFor({state: 'detached'});
  await app.completeSignIn();

  expect((await response).status()).toBe(204);
});
