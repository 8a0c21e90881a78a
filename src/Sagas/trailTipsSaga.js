import {call, put, select, takeLatest} from 'redux-saga/effects';

import {receiveOwnTips} from '../Reducers/ownTipsSlice';
import {selectQueuedRecordKeys} from '../Reducers/syncQueueSlice';
import {failTips, receiveTips, requestTips} from '../Reducers/trailTipsSlice';
import {toFailure} from '../Services/Api/client';
import {
  deleteTip,
  fetchOwnTips,
  fetchTipPage,
  putTip,
} from '../Services/Api/trailTips';
import {callApi} from './effects';

export const TIP_SENDERS = {
  putTrailTip: tip => callApi(putTip, tip),
  deleteTrailTip: tipId => callApi(deleteTip, tipId),
};

export function* refreshOwnTips() {
  const tips = yield call(callApi, fetchOwnTips);
  const queuedRecordKeys = yield select(selectQueuedRecordKeys);
  yield put(receiveOwnTips({tips, queuedRecordKeys}));
}

function* loadTips({payload: {trailId, cursor}}) {
  try {
    const page = yield call(callApi, fetchTipPage, trailId, cursor);
    yield put(receiveTips({trailId, cursor, page}));
  } catch (error) {
    yield put(failTips({trailId, failure: toFailure(error)}));
  }
}

export function* watchTrailTips() {
  yield takeLatest(requestTips, loadTips);
}
