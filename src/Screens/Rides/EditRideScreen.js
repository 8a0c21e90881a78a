import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {RideForm} from '../../Components/Rides/RideForm';
import {useLocale} from '../../Hooks/useLocale';
import {removeRide, saveRide, selectRide} from '../../Reducers/ridesSlice';

/** Route params: `rideId`. It opens over the ride's detail, which a deletion also closes. */
export function EditRideScreen({navigation, route: {params}}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const [ride] = useState(
    useSelector(state => selectRide(state, params.rideId)),
  );

  function handleSave(editedRide) {
    dispatch(saveRide(editedRide));
    navigation.goBack();
  }

  function handleDelete() {
    navigation.pop(2);
    dispatch(removeRide(ride.id));
  }

  return (
    <RideForm
      title={t('rides.edit')}
      ride={ride}
      onSave={handleSave}
      onDelete={handleDelete}
    />
  );
}
