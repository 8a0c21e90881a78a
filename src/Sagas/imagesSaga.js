import {call, put, select, takeEvery} from 'redux-saga/effects';
import {failImage, receiveImage, requestImage} from '../Reducers/imagesSlice';
import {selectToken} from '../Reducers/sessionSlice';
import {loadImage} from '../Services/imageStorage';
import {getAdapters} from './effects';

function* loadRequestedImage(activeSources, {payload: source}) {
  // Two cards that mount together can request the same image.
  if (activeSources.has(source)) {
    return;
  }
  activeSources.add(source);
  try {
    const uri = yield call(
      loadImage,
      yield getAdapters(),
      source,
      yield select(selectToken),
    );
    yield put(receiveImage({source, uri}));
  } catch {
    yield put(failImage(source));
  } finally {
    activeSources.delete(source);
  }
}

export function* watchImages() {
  yield takeEvery(requestImage, loadRequestedImage, new Set());
}
