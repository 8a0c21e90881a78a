/** Every later release must open the fixture, which the app wrote in format version 1. Never edit it. */
import {
  selectBudgetTrips,
  selectTripExpenses,
} from '../src/Reducers/budgetsSlice';
import {selectFavourites} from '../src/Reducers/favouritesSlice';
import {selectItineraries} from '../src/Reducers/itinerariesSlice';
import {selectLessonProgress} from '../src/Reducers/lessonProgressSlice';
import {selectMessages} from '../src/Reducers/outboxSlice';
import {selectOwnReviewsById} from '../src/Reducers/ownReviewsSlice';
import {selectRides} from '../src/Reducers/ridesSlice';
import {selectSyncEntries} from '../src/Reducers/syncQueueSlice';
import {selectTranslationHistory} from '../src/Reducers/translationHistorySlice';
import fixture from './fixtures/phoneState1.json';
import {getServerMember, signIn} from './support/member';
import {createPhone, launchStore, storeState, waitUntil} from './support/phone';

const {slices, files} = fixture;

/** Launches offline on the fixture, with a token that the fake server accepts. */
async function launchFixture() {
  const otherPhone = createPhone();
  await signIn(await launchStore(otherPhone));
  const {server} = otherPhone;
  const phone = createPhone({server, isAirplaneMode: true});
  const [token] = server.membersByToken.keys();
  const {secureStorage} = phone.adapters;
  await secureStorage.setItem('token', token);
  await secureStorage.setItem('tokenMemberId', slices.profile.confirmed.id);
  await storeState(phone, slices);
  for (const [path, text] of Object.entries(files)) {
    await phone.adapters.fileSystem.writeText(path, text);
  }
  return {phone, ...(await launchStore(phone))};
}

test.each([
  ['budgets', selectBudgetTrips, slices.budgets.tripsById],
  ['favourites', selectFavourites, slices.favourites.byRecordKey],
  ['itineraries', selectItineraries, slices.itineraries.byId],
  ['lesson progress', selectLessonProgress, slices.lessonProgress],
  ['reviews', selectOwnReviewsById, slices.ownReviews.byId],
  ['rides', selectRides, slices.rides.byId],
  ['translations', selectTranslationHistory, slices.translationHistory.entries],
])('stored %s open whole', async (_, selectRecords, storedRecords) => {
  const {select} = await launchFixture();

  expect(Object.values(select(selectRecords))).toMatchObject(
    Object.values(storedRecords),
  );
});

test('stored expenses open whole', async () => {
  const {select} = await launchFixture();
  const [trip] = select(selectBudgetTrips);

  expect(select(selectTripExpenses, trip.id)).toMatchObject([
    {amountThb: 450, category: 'transport', note: 'Taxi to Old Town'},
  ]);
});

test('stored chat opens with its unsent message', async () => {
  const {select} = await launchFixture();

  expect(select(selectMessages, slices.chats.chats[0].id)).toMatchObject([
    {body: 'See you there', status: 'sending'},
    {body: 'Noodles at seven?'},
  ]);
});

test('stored queue reaches the server, with the ride’s points', async () => {
  const {phone, select} = await launchFixture();
  const member = getServerMember(phone);

  phone.device.update({isAirplaneMode: false});

  await waitUntil(() => expect(select(selectSyncEntries)).toEqual([]));
  expect([...member.favourites.keys()]).toEqual(['kata-beach']);
  expect([...member.reviews.values()]).toMatchObject([{rating: 4}]);
  expect([...member.rides.values()][0].points).toHaveLength(16);
});
