import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  requestLocationPermission,
  selectLocationPermission,
  selectPosition,
} from '../../Reducers/deviceSlice';
import {selectLocalPosition} from '../../Reducers/regionSelectors';
import {showToast} from '../../Reducers/toastSlice';
import {IconButton} from '../Common/IconButton';

/** Calls `onLocate(position)`, after asking for the permission and waiting for a fix if need be. */
export function LocateButton({onLocate}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const permission = useSelector(selectLocationPermission);
  const position = useSelector(selectPosition);
  const localPosition = useSelector(selectLocalPosition);
  const [isWaiting, setIsWaiting] = useState(false);

  useEffect(() => {
    if (!isWaiting || !position) {
      return;
    }
    setIsWaiting(false);
    if (localPosition) {
      onLocate(localPosition);
    } else {
      dispatch(showToast({textKey: 'location.farAway'}));
    }
  }, [dispatch, isWaiting, localPosition, onLocate, position]);

  function handlePress() {
    setIsWaiting(true);
    if (permission !== 'granted') {
      dispatch(requestLocationPermission());
    } else if (!position) {
      dispatch(showToast({textKey: 'location.searching'}));
    }
  }

  return (
    <IconButton
      variant="floating"
      icon="locate-outline"
      label={t('map.locate')}
      onPress={handlePress}
    />
  );
}
