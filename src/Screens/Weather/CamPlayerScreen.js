import {useSelector} from 'react-redux';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {PlayerLayout} from '../../Components/Videos/PlayerLayout';
import {useLocale} from '../../Hooks/useLocale';
import {selectCam} from '../../Reducers/listingSelectors';
import {formatSourceDate, joinDetails} from '../../Services/formatting';

/** Route params: `camId`. */
export function CamPlayerScreen({route}) {
  const {t, language} = useLocale();
  const cam = useSelector(state => selectCam(state, route.params.camId));
  if (!cam?.streamUrl) {
    return <NotFoundScreen />;
  }

  return (
    <PlayerLayout
      title={cam.name}
      credit={joinDetails(
        t('player.by', {name: cam.provider}),
        t('cams.listedOn', {date: formatSourceDate(cam.source.date, language)}),
      )}
      playerUrl={cam.streamUrl}
      pageUrl={cam.pageUrl}
      offlineTitle={t('cams.needsSignal')}
    />
  );
}
