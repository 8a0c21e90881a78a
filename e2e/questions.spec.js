const {randomUUID} = require('node:crypto');
const {expect, test} = require('./support/fixtures');
const {createMember} = require('./support/members');
const {openQuestion, postAnswer, postQuestion} = require('./support/posts');

const buildTitle = () => `Where is pier ${randomUUID().slice(0, 8)}?`;
const getField = (page, name) => page.getByRole('textbox', {name});

test('question drafted offline survives a restart and is posted on reconnect', async ({
  app,
  page,
}) => {
  const title = buildTitle();
  await app.launchLoaded();
  await app.updateDevice({isAirplaneMode: true});
  await app.openTab('Community');
  await app.press('Ask');
  await getField(page, 'Your question').fill(title);
  await expect(app.getText('Posting is unavailable offline')).toBeVisible();
  await expect(app.getButton('Post question')).toBeDisabled();
  await app.waitUntilPersisted(title);
  await app.restart();
  await app.openTab('Community');
  await app.press('Ask');

  await app.updateDevice({isAirplaneMode: false});
  await app.press('Post question');
  await app.completeSignIn();

  await expect(app.getHeading(title)).toBeVisible();
  await app.press('Back');
  await expect(app.getCard(title)).toBeVisible();
});

test('upvoted answer moves to the top', async ({app, page}) => {
  const title = buildTitle();
  const nok = await createMember(app, 'Nok', 'local');
  const questionId = await postQuestion(nok, {title});
  await postAnswer(nok, questionId, 'Try Rassada.');
  await postAnswer(await createMember(app, 'Tom'), questionId, 'Try Chalong.');
  await app.launchLoaded();
  await openQuestion(app, title);

  await page.getByRole('checkbox', {name: /^Upvote Tom/}).click();
  await app.completeSignIn();

  await expect(
    page.getByRole('checkbox', {name: 'Upvote Tom’s answer, 1 upvote'}),
  ).toBeChecked();
  const getTop = async text => (await app.getText(text).boundingBox()).y;
  await expect
    .poll(
      async () =>
        (await getTop('Try Chalong.')) < (await getTop('Try Rassada.')),
    )
    .toBe(true);
});

test('member edits and deletes an answer that shows their role', async ({
  app,
  page,
}) => {
  const title = buildTitle();
  await postQuestion(await createMember(app, 'Ravi'), {title});
  await app.launchLoaded();
  await app.signIn();
  await app.openTab('More');
  await app.press('Edit profile');
  await page.getByRole('radio', {name: 'Expat'}).click();
  await app.press('Save');
  await openQuestion(app, title);
  await app.press('Write an answer');
  await getField(page, 'Your answer').fill('By the market.');
  await app.press('Post answer');
  await expect(app.getText(/^Expat · /)).toBeVisible();

  await app.press('Options for your answer');
  await app.press('Edit');
  await getField(page, 'Your answer').fill('By the lighthouse.');
  await app.press('Save');

  await expect(app.getHeading('1 answer')).toBeVisible();
  await expect(app.getText('By the lighthouse.')).toBeVisible();
  await app.press('Options for your answer');
  await app.press('Delete');
  await app.press('Delete for good');
  await expect(app.getText('No answers yet')).toBeVisible();
});

test('member edits and deletes a question', async ({app, page}) => {
  const title = buildTitle();
  await app.launchLoaded();
  await app.signIn();
  await app.openTab('Community');
  await app.press('Ask');
  await getField(page, 'Your question').fill(buildTitle());
  await app.press('Post question');

  await app.press('Options for your question');
  await app.press('Edit');
  await getField(page, 'Your question').fill(title);
  await app.press('Save');

  await expect(app.getHeading(title)).toBeVisible();
  await app.press('Options for your question');
  await app.press('Delete');
  await app.press('Delete for good');
  await app.press('Go back');
  await expect(app.getCard(title)).toHaveCount(0);
});

test('feed loads its next page at the end of the list', async ({app, page}) => {
  const query = buildTitle();
  const author = await createMember(app, 'Mia');
  for (let number = 1; number <= 21; number += 1) {
    await postQuestion(author, {title: `${query} Part ${number}.`});
  }
  await app.launchLoaded();
  await app.openTab('Community');
  await page.getByRole('searchbox').fill(query);
  await app.getCard(`${query} Part 21.`).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await app.getCard(`${query} Part 1.`).isVisible()).toBe(true);
  }).toPass();
});
