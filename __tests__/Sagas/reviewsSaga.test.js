import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {saveReview, selectOwnReviews} from '../../src/Reducers/ownReviewsSlice';
import {selectReviewList} from '../../src/Reducers/reviewsSlice';
import {buildLocalPhoto} from '../../src/Services/reviews';
import {launchSignedIn, waitUntilSynced} from '../support/member';
import {launchStore, waitUntil, waitUntilPersisted} from '../support/phone';

const TARGET = {targetType: 'place', targetId: 'wat-chalong'};
const PHOTO = buildLocalPhoto('photo-1');

function buildReview(overrides) {
  return {
    ...TARGET,
    id: 'review-1',
    rating: 4,
    body: 'Calm in the morning.',
    photos: [],
    createdAt: '2027-01-10T03:00:00Z',
    ...overrides,
  };
}

async function launchWithPhoto() {
  const {phone, app} = await launchSignedIn();
  await phone.adapters.fileSystem.writeText(PHOTO.path, 'image');
  return {phone, app};
}

test('photos are uploaded before their review, and not again for an edit', async () => {
  const {phone, app} = await launchWithPhoto();
  app.dispatch(saveReview(buildReview({photos: [PHOTO]})));
  await waitUntilSynced(app);

  app.dispatch(
    saveReview({...app.select(selectOwnReviews, TARGET)[0], rating: 5}),
  );
  await waitUntilSynced(app);

  const writes = phone.server.requests.filter(({method}) => method === 'PUT');
  expect(writes.map(({path}) => path)).toEqual([
    '/member-photos/photo-1',
    '/reviews/review-1',
    '/reviews/review-1',
  ]);
});

test('review whose photo is refused keeps its input', async () => {
  const {phone, app} = await launchWithPhoto();
  phone.server.intercept = ({path}) =>
    path.startsWith('/member-photos')
      ? buildErrorResponse(422, 'image_too_large', 'Too large.')
      : undefined;
  const review = buildReview({photos: [PHOTO]});

  app.dispatch(saveReview(review));
  await waitUntilSynced(app);

  expect(app.select(selectOwnReviews, TARGET)).toEqual([
    {...review, failure: {code: 'image_too_large', message: 'Too large.'}},
  ]);
});

test('review refused as a duplicate stays beside the accepted one', async () => {
  const {app} = await launchWithPhoto();
  app.dispatch(saveReview(buildReview()));
  await waitUntilSynced(app);

  app.dispatch(saveReview(buildReview({id: 'review-2'})));

  await waitUntil(() =>
    expect(app.select(selectOwnReviews, TARGET)).toMatchObject([
      {id: 'review-1'},
      {id: 'review-2', failure: {code: 'duplicate_review'}},
    ]),
  );
});

test('synced review refreshes its target’s rating counts', async () => {
  const {app} = await launchWithPhoto();

  app.dispatch(saveReview(buildReview()));

  await waitUntil(() =>
    expect(app.select(selectReviewList, TARGET).countsByRating).toEqual([
      0, 0, 0, 1, 0,
    ]),
  );
});

test('start-up deletes only the photos that no review lists', async () => {
  const {phone, app} = await launchWithPhoto();
  const {fileSystem} = phone.adapters;
  const unusedPhoto = buildLocalPhoto('photo-2');
  await fileSystem.writeText(unusedPhoto.path, 'image');
  phone.device.update({isAirplaneMode: true});
  app.dispatch(saveReview(buildReview({photos: [PHOTO]})));
  await waitUntilPersisted(phone, 'putReview');
  app.stop();

  await launchStore(phone);

  await waitUntil(async () =>
    expect(await fileSystem.exists(unusedPhoto.path)).toBe(false),
  );
  expect(await fileSystem.exists(PHOTO.path)).toBe(true);
});
