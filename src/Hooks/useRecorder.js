import uuid from 'react-native-uuid';
import {useDispatch, useSelector} from 'react-redux';

import {selectLoadedRecording} from '../Reducers/liveTrackSlice';
import {selectProfile} from '../Reducers/profileSlice';
import {
  discardRecording,
  pauseRecording,
  resumeRecording,
  selectRecording,
  startRecording,
} from '../Reducers/recordingSlice';
import {useAdapters} from './useAdapters';
import {useLocale} from './useLocale';
import {useRequireSignIn} from './useRequireSignIn';

/** Returns the `recording` in progress, or null, and its controls. */
export function useRecorder() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const {clock} = useAdapters();
  const requireSignIn = useRequireSignIn();
  const recording = useSelector(selectLoadedRecording);
  const isRestoring = useSelector(selectRecording) !== null && !recording;
  const hasProfile = useSelector(state => selectProfile(state) !== null);

  function start({activity, trailId = null}) {
    // Starting now would replace a recording whose file is still being read.
    if (isRestoring) {
      return;
    }
    const begin = () =>
      dispatch(
        startRecording({
          id: uuid.v4(),
          activity,
          trailId,
          nowMs: clock.getNowMs(),
        }),
      );
    // A member whose session has expired may have no signal at the trailhead.
    if (hasProfile) {
      begin();
    } else {
      requireSignIn(begin, {
        title: t('recorder.signIn'),
        illustration: {scene: 'jungle_trail', palette: 'morning'},
      });
    }
  }

  return {
    recording,
    start,
    pause: () => dispatch(pauseRecording(clock.getNowMs())),
    resume: () => dispatch(resumeRecording(clock.getNowMs())),
    discard: () => dispatch(discardRecording(recording.id)),
  };
}
