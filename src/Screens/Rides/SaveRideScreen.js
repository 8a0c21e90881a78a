import {CommonActions} from '@react-navigation/native';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';

import {RideForm} from '../../Components/Rides/RideForm';
import {useLocale} from '../../Hooks/useLocale';
import {selectLiveStatistics} from '../../Reducers/liveTrackSlice';
import {discardRecording, selectRecording} from '../../Reducers/recordingSlice';
import {saveRide} from '../../Reducers/ridesSlice';
import {selectTrail} from '../../Reducers/trailSelectors';
import {ROUTES} from '../../Services/routeNames';
import {buildRide} from '../../Services/Tracks/recording';

/** Replaces this screen and the recorder under it with the saved ride. */
function buildShowRideAction(state, rideId) {
  const routes = [
    ...state.routes.slice(0, -2),
    {name: ROUTES.RIDE_DETAIL, params: {rideId}},
  ];
  return CommonActions.reset({...state, routes, index: routes.length - 1});
}

/** Turns the paused recording into a ride. Going back keeps the recording. */
export function SaveRideScreen({navigation}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const recording = useSelector(selectRecording);
  const statistics = useSelector(selectLiveStatistics);
  const trail = useSelector(state => selectTrail(state, recording?.trailId));
  // Built once, because the recording is gone while this screen slides away.
  const [ride] = useState(() => {
    const {activity, trailId} = recording;
    const name = trail?.name ?? t(`rides.defaultNames.${activity}`);
    return buildRide(recording, statistics, {name, activity, trailId});
  });

  function handleSave(editedRide) {
    dispatch(saveRide(editedRide));
    navigation.dispatch(buildShowRideAction(navigation.getState(), ride.id));
  }

  function handleDelete() {
    dispatch(discardRecording(ride.id));
    navigation.goBack();
  }

  return (
    <RideForm
      title={t('rides.saveTitle')}
      ride={ride}
      onSave={handleSave}
      onDelete={handleDelete}
    />
  );
}
