import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {refreshContent} from '../../src/Reducers/deviceSlice';
import {
  receiveGeneration,
  saveItinerary,
  selectItinerary,
} from '../../src/Reducers/itinerariesSlice';
import {selectOpenItineraries} from '../../src/Reducers/planSelectors';
import {requestRoads, selectRoadsByKey} from '../../src/Reducers/roadsSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {getRoadKey} from '../../src/Services/Plan/legs';
import {buildArea, buildPlace} from '../support/builders';
import {buildItinerary, buildStop} from '../support/itineraries';
import {
  createPhone,
  launchStore,
  readPersistedState,
  signIn,
  waitUntil,
} from '../support/phone';

const request = buildItinerary([], {status: 'generating'});
const plan = buildItinerary([[buildStop('kata-beach')]], {stayAreaId: 'kata'});
const {id} = plan;

async function launchMember(phone) {
  const app = await launchStore(phone);
  await signIn(app);
  return app;
}

async function saveAndSync(app, itinerary) {
  app.dispatch(saveItinerary(itinerary));
  await waitUntil(() => expect(app.select(selectSyncEntries)).toEqual([]));
}

function finishOnServer({server}) {
  server.membersByEmail.get('emma@example.com').itineraries.set(id, plan);
}

function rejectWrites({server}, status, code) {
  server.intercept = ({method}) =>
    method === 'PUT' ? buildErrorResponse(status, code, 'Refused') : undefined;
}

const countListRequests = ({server}) =>
  server.requests.filter(({path}) => path === '/itineraries').length;

test('trip in another region is not offered for this region’s places', async () => {
  const app = await launchMember(createPhone());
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
  const firstLaunch = await launchMember(phone);
  await saveAndSync(firstLaunch, request);
  await waitUntil(async () =>
    expect(await readPersistedState(phone)).toContain('generating'),
  );
  firstLaunch.stop();
  const app = await launchStore(phone);
  await waitUntil(() => expect(countListRequests(phone)).toBe(2));

  finishOnServer(phone);

  await waitUntil(() => expect(app.select(selectItinerary, id)).toEqual(plan));
});

test('late poll result does not overwrite a cancellation', async () => {
  const app = await launchMember(createPhone());
  app.dispatch(saveItinerary({...request, status: 'draft'}));

  app.dispatch(receiveGeneration(plan));

  expect(app.select(selectItinerary, id).status).toBe('draft');
});

test('rejected request fails and keeps its choices through a refresh', async () => {
  const phone = createPhone();
  const app = await launchMember(phone);
  rejectWrites(phone, 422, 'itinerary_limit_reached');

  await saveAndSync(app, request);
  await waitUntil(() => expect(countListRequests(phone)).toBeGreaterThan(1));

  expect(app.select(selectItinerary, id)).toMatchObject({
    status: 'failed',
    interests: ['beaches'],
    failure: {message: 'Refused'},
  });
});

test('edit of a trip that another phone deleted removes it', async () => {
  const phone = createPhone();
  const app = await launchMember(phone);
  rejectWrites(phone, 410, 'record_deleted');

  await saveAndSync(app, plan);

  expect(app.select(selectItinerary, id)).toBeUndefined();
});

test('road requested without a signal loads on reconnection', async () => {
  const phone = createPhone();
  const road = {durationS: 60, distanceM: 500, isEstimate: false, line: []};
  phone.server.intercept = ({path}) =>
    path === '/directions' ? {status: 200, data: road} : undefined;
  const app = await launchMember(phone);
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
