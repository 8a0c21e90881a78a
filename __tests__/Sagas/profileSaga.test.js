import {selectProfile, updateProfile} from '../../src/Reducers/profileSlice';
import {setLanguage} from '../../src/Reducers/settingsSlice';
import {launchSignedIn} from '../support/member';

test('change of language keeps a queued role', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});
  app.dispatch(
    updateProfile({
      displayName: 'Emma',
      homeCountry: null,
      language: 'en',
      role: 'expat',
    }),
  );

  app.dispatch(setLanguage('th'));

  expect(app.select(selectProfile)).toMatchObject({
    language: 'th',
    role: 'expat',
  });
});
