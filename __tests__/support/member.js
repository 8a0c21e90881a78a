/** A signed-in member, and their records on the fake server. */
import {FAKE_SIGN_IN_CODE, buildErrorResponse} from '../../dev/fakes/apiServer';
import {selectIsSignedIn} from '../../src/Reducers/sessionSlice';
import {requestCode, submitCode} from '../../src/Reducers/signInSlice';
import {selectSyncEntries} from '../../src/Reducers/syncQueueSlice';
import {createPhone, launchStore, waitUntil} from './phone';

const DEFAULT_EMAIL = 'emma@example.com';

export async function signIn(app, email = DEFAULT_EMAIL) {
  app.dispatch(requestCode(email));
  app.dispatch(submitCode(FAKE_SIGN_IN_CODE));
  await waitUntil(() => expect(app.select(selectIsSignedIn)).toBe(true));
}

export async function launchSignedIn(phone = createPhone()) {
  const app = await launchStore(phone);
  await signIn(app);
  return {phone, app};
}

export function getServerMember({server}, email = DEFAULT_EMAIL) {
  return server.membersByEmail.get(email);
}

export function waitUntilSynced(app) {
  return waitUntil(() => expect(app.select(selectSyncEntries)).toEqual([]));
}

/** Makes the server answer each PUT with an error. */
export function refuseWrites({server}, status, code, message = 'Refused.') {
  server.intercept = ({method}) =>
    method === 'PUT' ? buildErrorResponse(status, code, message) : undefined;
}
