import {call, put, select} from 'redux-saga/effects';
import {receiveFavourites} from '../Reducers/favouritesSlice';
import {selectQueuedRecordKeys} from '../Reducers/syncQueueSlice';
import {
  deleteFavourite,
  fetchFavourites,
  putFavourite,
} from '../Services/Api/favourites';
import {callApi} from './effects';

export const FAVOURITE_SENDERS = {
  putFavourite: favourite => callApi(putFavourite, favourite),
  deleteFavourite: target => callApi(deleteFavourite, target),
};

export function* refreshFavourites() {
  const favourites = yield call(callApi, fetchFavourites);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  yield put(receiveFavourites({favourites, queuedRecordKeys}));
}
