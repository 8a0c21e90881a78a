import uuid from 'react-native-uuid';
import {call, put} from 'redux-saga/effects';
import {showToast} from '../Reducers/toastSlice';
import {MEMBER_DIRECTORY} from '../Services/imageStorage';
import {getAdapters} from './effects';

/** Returns the local path of a copy of the chosen photo, or null if there is none. */
export function* pickMemberPhoto() {
  const {fileSystem, imagePicker} = yield getAdapters();
  try {
    const image = yield call(imagePicker.pickImage);
    if (!image) {
      return null;
    }
    // The picker's file is temporary, and the upload may wait for a signal.
    const path = `${MEMBER_DIRECTORY}/${uuid.v4()}.jpg`;
    yield call(fileSystem.copyFromUri, image.uri, path);
    return path;
  } catch {
    yield put(showToast({textKey: 'errors.imagePicker'}));
    return null;
  }
}
