/** Creates members and their posts through the API, as other phones would. */
const {randomUUID} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');
const {expect} = require('@playwright/test');
const {AppDriver} = require('./AppDriver');

const PHOTO_PATH = path.join(__dirname, '../../src/Assets/Brand/app-icon.webp');

/** Returns a function that sends a PUT under `token`. */
function createPut(page, token) {
  return async (apiPath, options) => {
    const response = await page.request.put(`/api/v1${apiPath}`, {
      ...options,
      headers: {Authorization: `Bearer ${token}`},
    });
    await expect(response).toBeOK();
  };
}

/** Returns `{put}`, which writes as a new member. */
async function createAuthor(page, displayName, role = 'traveller') {
  const driver = new AppDriver(page);
  const {email} = driver;
  await page.request.post('/api/v1/sign-in-codes', {data: {email}});
  const code = await driver.readSignInCode();
  const response = await page.request.post('/api/v1/sessions', {
    data: {email, code},
  });
  const put = createPut(page, (await response.json()).token);
  await put('/profile', {
    data: {displayName, role, language: 'en', homeCountry: null},
  });
  return {put};
}

/** Returns `{put}`, which writes as the app's member without the app's knowledge. */
async function getSignedInAuthor({page}) {
  const token = await page.evaluate(() =>
    window.adapters.secureStorage.getItem('token'),
  );
  return {put: createPut(page, token)};
}

async function putRecord(author, resource, data) {
  const id = randomUUID();
  await author.put(`/${resource}/${id}`, {data});
  return id;
}

async function uploadPhoto(author, photoPath = PHOTO_PATH) {
  const id = randomUUID();
  const photo = {
    name: 'photo',
    mimeType: 'image/webp',
    buffer: readFileSync(photoPath),
  };
  await author.put(`/member-photos/${id}`, {multipart: {photo}});
  return id;
}

async function postReview(app, author, placeName, review) {
  const {places} = await app.fetchCatalog();
  const targetId = places.find(place => place.name === placeName).id;
  return putRecord(author, 'reviews', {
    targetType: 'place',
    targetId,
    ...review,
  });
}

function postQuestion(author, question) {
  return putRecord(author, 'questions', {body: '', tags: [], ...question});
}

function postAnswer(author, questionId, body) {
  return putRecord(author, 'answers', {questionId, body});
}

/** Opens a place's review form as a member. */
async function openReviewForm(app, placeName) {
  await app.launchLoaded();
  await app.signIn();
  await app.openPlace(placeName);
  await app.press('Write a review: Reviews');
}

async function fillReview({page}, body) {
  await page.getByRole('radio', {name: '4 stars'}).click();
  await page.getByRole('textbox', {name: 'Your review'}).fill(body);
}

async function addReviewPhoto(app, photoPath = PHOTO_PATH) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.press('Add a photo');
  await (await fileChooser).setFiles(photoPath);
}

async function openQuestion(app, title) {
  await app.openTab('Community');
  await app.page.getByRole('searchbox').fill(title);
  await app.getCard(title).click();
  await app.getHeading(title).waitFor();
}

module.exports = {
  addReviewPhoto,
  createAuthor,
  fillReview,
  getSignedInAuthor,
  openQuestion,
  openReviewForm,
  postAnswer,
  postQuestion,
  postReview,
  uploadPhoto,
};
