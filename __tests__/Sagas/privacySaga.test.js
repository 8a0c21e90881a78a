import {
  deleteAccount,
  exportData,
  selectPrivacy,
} from '../../src/Reducers/privacySlice';
import {selectProfile} from '../../src/Reducers/profileSlice';
import {selectIsSignedIn} from '../../src/Reducers/sessionSlice';
import {selectToast} from '../../src/Reducers/toastSlice';
import {EXPORT_PATH} from '../../src/Services/Api/privacy';
import {launchSignedIn} from '../support/member';
import {readPersistedState, waitUntil} from '../support/phone';

test('refused export is reported and nothing is shared', async () => {
  const {phone, app} = await launchSignedIn();
  phone.downloads[EXPORT_PATH] = () => new Response('{}', {status: 429});

  app.dispatch(exportData());

  await waitUntil(() =>
    expect(app.select(selectPrivacy).isExporting).toBe(false),
  );
  expect(app.select(selectToast).textKey).toBe('privacy.exportRefused');
  expect(phone.device.getState().lastHandoff).toBeFalsy();
});

test('deletion erases the member’s state and files', async () => {
  const {phone, app} = await launchSignedIn();
  await phone.adapters.fileSystem.writeText('member/photo.jpg', 'image');

  app.dispatch(deleteAccount());

  await waitUntil(async () => {
    expect(app.select(selectProfile)).toBeNull();
    expect(await readPersistedState(phone)).not.toContain('emma@example.com');
    expect(await phone.adapters.fileSystem.exists('member')).toBe(false);
  });
});

test('failed deletion leaves the member signed in', async () => {
  const {phone, app} = await launchSignedIn();
  phone.device.update({isAirplaneMode: true});

  app.dispatch(deleteAccount());

  await waitUntil(() =>
    expect(app.select(selectPrivacy).deletionFailure?.code).toBe('unreachable'),
  );
  expect(app.select(selectIsSignedIn)).toBe(true);
});
