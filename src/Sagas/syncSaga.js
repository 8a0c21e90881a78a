import {buffers} from 'redux-saga';
import {
  actionChannel,
  all,
  call,
  delay,
  flush,
  put,
  race,
  select,
  take,
} from 'redux-saga/effects';
import {refreshContent} from '../Reducers/deviceSlice';
import {
  completeSyncEntry,
  isQueuedAction,
  rejectSyncEntry,
  selectSyncEntries,
} from '../Reducers/syncQueueSlice';
import {toFailure} from '../Services/Api/client';
import {runWhileSignedIn} from './effects';
import {REFRESHERS, SENDERS} from './memberResources';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60000;

/** Returns false when the entry has to be sent again later. */
function* sendEntry(entry) {
  try {
    const result = yield call(SENDERS[entry.operation], entry.payload);
    yield put(completeSyncEntry({entry, result}));
    return true;
  } catch (error) {
    if (error.isRejection) {
      yield put(rejectSyncEntry({entry, failure: toFailure(error)}));
      return true;
    }
    if (error.status === null) {
      // With no response, the remaining entries would fail in the same way.
      throw error;
    }
    return false;
  }
}

/** Sends the queue in order, then refreshes if due. Returns false when a retry is needed. */
function* synchronizeRecords(progress) {
  try {
    let isComplete = true;
    for (const entry of yield select(selectSyncEntries)) {
      isComplete = (yield call(sendEntry, entry)) && isComplete;
    }
    if (progress.isRefreshDue) {
      yield all(REFRESHERS.map(refresh => call(refresh)));
      progress.isRefreshDue = false;
    }
    return isComplete;
  } catch {
    return false;
  }
}

/**
 * Writes and refreshes share this one loop, so a response read before a write cannot arrive after it.
 * A change of session cancels the loop, so a queue is never sent under another member's token.
 */
function* runSyncLoop() {
  const triggers = yield actionChannel(
    [isQueuedAction, refreshContent, rejectSyncEntry],
    buffers.expanding(),
  );
  const progress = {isRefreshDue: true};
  let retryCount = 0;
  try {
    while (true) {
      const isComplete = yield call(synchronizeRecords, progress);
      const retryDelayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** retryCount,
        MAX_RETRY_DELAY_MS,
      );
      retryCount = isComplete ? 0 : retryCount + 1;

      const {trigger} = yield race({
        trigger: take(triggers),
        ...(!isComplete && {retry: delay(retryDelayMs)}),
      });
      const actions = [trigger, ...(yield flush(triggers))].filter(Boolean);
      progress.isRefreshDue ||= !actions.every(isQueuedAction);
    }
  } finally {
    triggers.close();
  }
}

export const watchSyncQueue = () => runWhileSignedIn(runSyncLoop);
