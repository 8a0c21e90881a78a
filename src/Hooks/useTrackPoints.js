import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {requestTrack, selectOpenTrack} from '../Reducers/trackFilesSlice';

/** Loads the `points` of a ride or an imported route. They are null while loading or on `failure`. */
export function useTrackPoints(trackId) {
  const dispatch = useDispatch();
  const openTrack = useSelector(selectOpenTrack);
  const isOpen = openTrack.trackId === trackId;
  // The store holds one track, and a screen above this one can open another.
  const [points, setPoints] = useState(null);
  if (isOpen && openTrack.points && !points) {
    setPoints(openTrack.points);
  }

  const load = useCallback(() => {
    if (!points) {
      dispatch(requestTrack(trackId));
    }
  }, [dispatch, points, trackId]);
  useFocusEffect(load);

  return {points, failure: isOpen ? openTrack.failure : null, retry: load};
}
