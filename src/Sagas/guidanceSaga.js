import {call, select, take} from 'redux-saga/effects';

import {selectGuidance} from '../Reducers/guidanceSlice';
import {receiveFix} from '../Reducers/trackingSlice';
import {getAdapters} from './effects';

/** Vibrates once each time that the user leaves the route. */
export function* watchGuidance() {
  const {vibration} = yield getAdapters();
  let wasOffRoute = false;
  while (true) {
    yield take(receiveFix);
    const isOffRoute = (yield select(selectGuidance)).status === 'offRoute';
    if (isOffRoute && !wasOffRoute) {
      yield call(vibration.vibrate);
    }
    wasOffRoute = isOffRoute;
  }
}
