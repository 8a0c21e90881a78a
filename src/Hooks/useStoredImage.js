import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {requestImage, selectImage} from '../Reducers/imagesSlice';

const LOADING = {status: 'loading'};
const MISSING = {status: 'failed'};

/** Returns `{status: 'loading' | 'ready' | 'failed', uri}` for a server or local image path. */
export function useStoredImage(source) {
  const dispatch = useDispatch();
  const image = useSelector(state =>
    source ? selectImage(state, source) : MISSING,
  );

  useEffect(() => {
    if (!image) {
      dispatch(requestImage(source));
    }
  }, [dispatch, image, source]);

  return image ?? LOADING;
}
