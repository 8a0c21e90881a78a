import {saveFavourite} from '../../src/Reducers/favouritesSlice';
import {addRecentSearch} from '../../src/Reducers/recentSearchesSlice';
import {
  selectIsSignedIn,
  selectToken,
  signOut,
} from '../../src/Reducers/sessionSlice';
import {selectLanguage, setLanguage} from '../../src/Reducers/settingsSlice';
import {getServerMember, launchSignedIn} from '../support/member';
import {
  createPhone,
  launchStore,
  readPersistedState,
  waitUntil,
  waitUntilPersisted,
} from '../support/phone';

async function launchWithStoredSession(phone) {
  const {app} = await launchSignedIn(phone);
  await waitUntilPersisted(phone, 'emma@');
  return app;
}

test('session survives a restart', async () => {
  const phone = createPhone();
  (await launchWithStoredSession(phone)).stop();

  expect((await launchStore(phone)).select(selectIsSignedIn)).toBe(true);
});

test('token is kept out of ordinary storage', async () => {
  const phone = createPhone();

  const app = await launchWithStoredSession(phone);

  expect(await readPersistedState(phone)).not.toContain(
    app.select(selectToken),
  );
});

test('sign-out erases the member’s stored records and files', async () => {
  const phone = createPhone();
  const app = await launchWithStoredSession(phone);
  app.dispatch(
    saveFavourite({
      targetType: 'place',
      targetId: 'kata-beach',
      createdAt: '2027-01-13T03:00:00Z',
    }),
  );
  app.dispatch(addRecentSearch('clinic'));
  await phone.adapters.fileSystem.writeText('member/avatar.jpg', 'image');
  await waitUntilPersisted(phone, 'clinic');

  app.dispatch(signOut());

  await waitUntil(async () =>
    expect(await readPersistedState(phone)).not.toMatch(
      /emma@|kata-beach|clinic/,
    ),
  );
  expect(await phone.adapters.fileSystem.exists('member')).toBe(false);
});

test('sign-out deletes the copies of shared files', async () => {
  const phone = createPhone();
  const app = await launchWithStoredSession(phone);
  await phone.adapters.share.shareFile({name: 'ride.gpx', text: '<gpx/>'});

  app.dispatch(signOut());

  await waitUntil(() => expect(phone.device.getState().lastHandoff).toBeNull());
});

test('sign-out without a signal revokes the token on reconnect', async () => {
  const phone = createPhone();
  const app = await launchWithStoredSession(phone);
  phone.device.update({isAirplaneMode: true});
  app.dispatch(signOut());
  await waitUntil(async () =>
    expect(await phone.adapters.secureStorage.getItem('token')).toBe(''),
  );

  phone.device.update({isAirplaneMode: false});

  await waitUntil(() => expect(phone.server.membersByToken.size).toBe(0));
});

test('token that outlived a reinstall does not sign in', async () => {
  const phone = createPhone();
  (await launchWithStoredSession(phone)).stop();
  await phone.adapters.keyValueStorage.removeItem('persist:state');

  expect((await launchStore(phone)).select(selectIsSignedIn)).toBe(false);
});

test.each([
  ['th', 'th'],
  ['fi', 'en'],
])(
  'first launch on a phone set to %s uses %s',
  async (language, expectedLanguage) => {
    const app = await launchStore(createPhone({language}));

    expect(app.select(selectLanguage)).toBe(expectedLanguage);
  },
);

test('language chosen on one phone applies after sign-in on another', async () => {
  const phone = createPhone();
  (await launchWithStoredSession(phone)).dispatch(setLanguage('th'));
  await waitUntil(() =>
    expect(getServerMember(phone).profile.language).toBe('th'),
  );

  const secondApp = await launchWithStoredSession(
    createPhone({server: phone.server}),
  );

  expect(secondApp.select(selectLanguage)).toBe('th');
});
