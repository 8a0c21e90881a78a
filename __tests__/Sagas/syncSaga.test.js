import {AxiosError} from 'axios';
import {buildErrorResponse} from '../../dev/fakes/apiServer';
import {refreshContent} from '../../src/Reducers/deviceSlice';
import {
  removeFavourite,
  saveFavourite,
  selectFavourites,
} from '../../src/Reducers/favouritesSlice';
import {
  selectProfile,
  selectRejectedProfileEdit,
  updateProfile,
} from '../../src/Reducers/profileSlice';
import {selectSignIn} from '../../src/Reducers/signInSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {selectToast} from '../../src/Reducers/toastSlice';
import {
  getServerMember,
  launchSignedIn,
  refuseWrites,
  signIn,
  waitUntilSynced,
} from '../support/member';
import {launchStore, waitUntil, waitUntilPersisted} from '../support/phone';

const PROFILE_UPDATE = {displayName: 'Emma', homeCountry: 'SE', language: 'en'};

let phone;
let app;

beforeEach(async () => {
  ({phone, app} = await launchSignedIn());
});

const buildFavourite = (targetId = 'kata-beach') => ({
  targetType: 'place',
  targetId,
  createdAt: '2027-01-13T03:00:00Z',
});
const listServerIds = email => [
  ...getServerMember(phone, email).favourites.keys(),
];
const listLocalIds = () =>
  app.select(selectFavourites).map(favourite => favourite.targetId);

async function expireSessionWithQueuedFavourite() {
  phone.server.membersByToken.clear();
  app.dispatch(saveFavourite(buildFavourite()));
  await waitUntil(() => expect(app.select(selectSignIn).isVisible).toBe(true));
}

test('favourite saved offline survives a restart and is sent on reconnect', async () => {
  phone.device.update({isAirplaneMode: true});
  app.dispatch(saveFavourite(buildFavourite()));
  await waitUntilPersisted(phone, 'putFavourite');
  app.stop();
  app = await launchStore(phone);

  phone.device.update({isAirplaneMode: false});

  await waitUntil(() => expect(listServerIds()).toEqual(['kata-beach']));
});

test('only the last offline change of a record is sent', async () => {
  phone.device.update({isAirplaneMode: true});
  app.dispatch(saveFavourite(buildFavourite()));
  app.dispatch(removeFavourite(buildFavourite()));

  phone.device.update({isAirplaneMode: false});
  await waitUntilSynced(app);

  const requests = phone.server.requests.filter(request =>
    request.path.endsWith('kata-beach'),
  );
  expect(requests.map(request => request.method)).toEqual(['DELETE']);
});

test('write whose response is lost is retried without a further trigger', async () => {
  phone.server.intercept = (request, handleRequest) => {
    if (request.method === 'PUT') {
      phone.server.intercept = null;
      handleRequest(request);
      throw new AxiosError('timeout', AxiosError.ECONNABORTED);
    }
  };

  app.dispatch(saveFavourite(buildFavourite()));
  await waitUntilSynced(app);

  expect(listServerIds()).toEqual(['kata-beach']);
});

test('server error on one record does not hold back another', async () => {
  phone.server.intercept = request =>
    request.path.endsWith('first')
      ? buildErrorResponse(500, 'server_error', 'Sorry')
      : undefined;

  app.dispatch(saveFavourite(buildFavourite('first')));
  app.dispatch(saveFavourite(buildFavourite('second')));

  await waitUntil(() => expect(listServerIds()).toEqual(['second']));
  expect(app.select(selectSyncEntries)).toHaveLength(1);
});

test('refresh brings favourites from another phone and keeps a queued one', async () => {
  refuseWrites(phone, 503, 'service_unavailable', 'Unavailable');
  app.dispatch(saveFavourite(buildFavourite('queued')));
  getServerMember(phone).favourites.set('remote', buildFavourite('remote'));

  app.dispatch(refreshContent());

  await waitUntil(() =>
    expect(listLocalIds().sort()).toEqual(['queued', 'remote']),
  );
});

test.each([403, 422])(
  '%d shows the server’s message and reverts the favourite',
  async status => {
    refuseWrites(phone, status, 'refused', 'Not this one.');

    app.dispatch(saveFavourite(buildFavourite()));
    await waitUntilSynced(app);

    expect(app.select(selectToast).failure.message).toBe('Not this one.');
    expect(listLocalIds()).toEqual([]);
  },
);

test('proxy’s 403 page keeps the write queued', async () => {
  phone.server.intercept = ({method}) =>
    method === 'PUT' ? {status: 403, data: '<html>'} : undefined;

  app.dispatch(saveFavourite(buildFavourite()));
  await waitUntil(() =>
    expect(
      phone.server.requests.filter(request => request.method === 'PUT'),
    ).toHaveLength(2),
  );

  expect(listLocalIds()).toEqual(['kata-beach']);
});

test('rejected profile edit keeps the member’s input', async () => {
  refuseWrites(phone, 422, 'validation_failed', 'Check the name.');

  app.dispatch(updateProfile(PROFILE_UPDATE));
  await waitUntilSynced(app);

  expect(app.select(selectProfile).displayName).toBe('Traveller');
  expect(app.select(selectRejectedProfileEdit).update).toEqual(PROFILE_UPDATE);
});

test('after a 401 the queue is sent when the same member signs in', async () => {
  await expireSessionWithQueuedFavourite();

  await signIn(app);

  await waitUntil(() => expect(listServerIds()).toEqual(['kata-beach']));
});

test('after a 401 the queue is not sent under another member’s token', async () => {
  await expireSessionWithQueuedFavourite();

  await signIn(app, 'jonas@example.com');
  await waitUntilSynced(app);

  expect(listServerIds('jonas@example.com')).toEqual([]);
  expect(listLocalIds()).toEqual([]);
});
