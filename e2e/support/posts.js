/** Writes posts through the API and in the app. An `author` comes from ./members.js. */
const {randomUUID} = require('node:crypto');
const {readFileSync} = require('node:fs');
const path = require('node:path');

const PHOTO_PATH = path.join(__dirname, '../../src/Assets/Brand/app-icon.webp');

async function putRecord(author, resource, data) {
  const id = randomUUID();
  await author.put(`/${resource}/${id}`, data);
  return id;
}

async function uploadPhoto(author, photoPath = PHOTO_PATH) {
  const id = randomUUID();
  const photo = {
    name: 'photo',
    mimeType: 'image/webp',
    buffer: readFileSync(photoPath),
  };
  await author.upload(`/member-photos/${id}`, {photo});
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
  fillReview,
  openQuestion,
  openReviewForm,
  postAnswer,
  postQuestion,
  postReview,
  uploadPhoto,
};
