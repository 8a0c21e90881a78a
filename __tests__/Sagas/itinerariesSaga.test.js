import {refreshContent} from '../../src/Reducers/deviceSlice';
import {
  receiveGeneration,
  saveItinerary,
  selectItinerary,
} from '../../src/Reducers/itinerariesSlice';
import {selectOpenItineraries} from '../../src/Reducers/planSelectors';
import {requestRoads, selectRoadsByKey} from '../../src/Reducers/roadsSlice';
import {getRoadKey} from '../../src/Services/Plan/legs';
import {buildArea, buildPlace} from '../support/builders';
import {buildItinerary, buildStop} from '../support/itineraries';
import {
  getServerMember,
  launchSignedIn,
  refuseWrites,
  waitUntilSynced,
} from '../support/member';
import {
  createPhone,
  launchStore,
  waitUntil,
  waitUntilPersisted,
} from '../support/phone';

const request = buildItinerary([], {status: 'generating'});
const plan = buildItinerary([[buildStop('kata-beach')]], {stayAreaId: 'kata'});
const {id} = plan;

async function saveAndSync(app, itinerary) {
  app.dispatch(saveItinerary(itinerary));
  await waitUntilSynced(app);
}

function finishOnServer(phone) {
  getServerMember(phone).itineraries.set(id, plan);
}

const countListRequests = ({server}) =>
  server.requests.filter(({path}) => path === '/itineraries').length;

test('trip in another region is not offered for this region’s places', async () => {
  const {app} = await launchSignedIn();
  const dates = {startDate: '2099-01-11', endDate: '2099-01-11'};
  const localTrip = {...plan, ...dates};

  app.dispatch(saveItinerary(localTrip));
  app.dispatch(
    saveItinerary({...localTrip, id: 'trang-trip', regionId: 'trang'}),
  );

  expect(app.select(selectOpenItineraries).map(trip => trip.id)).toEqual([id]);
});

test('polling resumes after a restart', async () => {
  const phone = createPhone();
  const {app: firstLaunch} = await launchSignedIn(phone);
  await saveAndSync(firstLaunch, request);
  await waitUntilPersisted(phone, 'generating');
  firstLaunch.stop();
  const app = await launchStore(phone);
  await waitUntil(() => expect(countListRequests(phone)).toBe(2));

  finishOnServer(phone);

  await waitUntil(() => expect(app.select(selectItinerary, id)).toEqual(plan));
});

test('late poll result does not overwrite a cancellation', async () => {
  const {app} = await launchSignedIn();
  app.dispatch(saveItinerary({...request, status: 'draft'}));

  app.dispatch(receiveGeneration(plan));

  expect(app.select(selectItinerary, id).status).toBe('draft');
});

test('rejected request fails and keeps its choices through a refresh', async () => {
  const {phone, app} = await launchSignedIn();
  refuseWrites(phone, 422, 'itinerary_limit_reached');

  await saveAndSync(app, request);
  await waitUntil(() => expect(countListRequests(phone)).toBeGreaterThan(1));

  expect(app.select(selectItinerary, id)).toMatchObject({
    status: 'failed',
    interests: ['beaches'],
    failure: {message: 'Refused.'},
  });
});

test('edit of a trip that another phone deleted removes it', async () => {
  const {phone, app} = await launchSignedIn();
  refuseWrites(phone, 410, 'record_deleted');

  await saveAndSync(app, plan);

  expect(app.select(selectItinerary, id)).toBeUndefined();
});

test('road requested without a signal loads on reconnection', async () => {
  const phone = createPhone();
  const road = {durationS: 60, distanceM: 500, isEstimate: false, line: []};
  phone.server.intercept = ({path}) =>
    path === '/directions' ? {status: 200, data: road} : undefined;
  const {app} = await launchSignedIn(phone);
  const [origin, destination] = [buildArea(), buildPlace()];
  const key = getRoadKey(origin, destination);
  phone.device.update({isAirplaneMode: true});
  app.dispatch(requestRoads([{key, origin, destination}]));

  phone.device.update({isAirplaneMode: false});
  app.dispatch(refreshContent());

  await waitUntil(() =>
    expect(app.select(selectRoadsByKey)[key]).toEqual(road),
  );
});
