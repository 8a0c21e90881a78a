const {expect, test} = require('../support/fixtures');
const {fillReview, openReviewForm} = require('../support/posts');

test('acceptance 11: second review of a place is blocked and the edit is offered', async ({
  app,
  page,
}) => {
  await openReviewForm(app, 'Karon Beach');
  await fillReview(app, 'Wide, and the sand squeaks.');
  await app.press('Post review');

  await app.press('Write a review: Reviews');

  await expect(app.getHeading('You already reviewed this place')).toBeVisible();
  await app.press('Edit your review');
  await expect(page.getByRole('textbox', {name: 'Your review'})).toHaveValue(
    'Wide, and the sand squeaks.',
  );
});
