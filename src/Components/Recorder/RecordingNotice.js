import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {
  selectLiveStatistics,
  selectLoadedRecording,
} from '../../Reducers/liveTrackSlice';
import {formatDistance} from '../../Services/formatting';
import {ROUTES} from '../../Services/routeNames';
import {Notice} from '../Common/Notice';

/** Leads back to a recording that is running, paused, or was recovered after the app closed. */
export function RecordingNotice({style}) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useNavigation();
  const status = useSelector(state => selectLoadedRecording(state)?.status);
  const distance = useSelector(state =>
    formatDistance(selectLiveStatistics(state).distanceM, locale),
  );

  if (!status) {
    return null;
  }
  const isRunning = status === 'recording';
  return (
    <Notice
      tone={isRunning ? 'danger' : 'warning'}
      icon={isRunning ? 'radio-button-on' : 'pause-circle-outline'}
      title={t(`recorder.notices.${status}`)}
      message={t('recorder.soFar', {distance})}
      action={{
        label: t(isRunning ? 'recorder.open' : 'recorder.resumeOrSave'),
        onPress: () => navigation.navigate(ROUTES.RECORDER),
      }}
      style={style}
    />
  );
}
