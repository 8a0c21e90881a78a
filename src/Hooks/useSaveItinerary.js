import {useDispatch} from 'react-redux';
import {saveItinerary} from '../Reducers/itinerariesSlice';
import {hideToast, showToast} from '../Reducers/toastSlice';

/**
 * Returns `save(edited, toast?)`. A toast is `{textKey, values, previous}`, and undoes the edit by
 * restoring `previous`. A later edit ends that offer, because the undo would discard it too.
 */
export function useSaveItinerary() {
  const dispatch = useDispatch();

  return (edited, toast) => {
    dispatch(saveItinerary(edited));
    if (toast) {
      const {previous, ...text} = toast;
      dispatch(showToast({...text, undoAction: saveItinerary(previous)}));
    } else {
      dispatch(hideToast());
    }
  };
}
