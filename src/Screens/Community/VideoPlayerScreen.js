import {useSelector} from 'react-redux';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {PlayerLayout} from '../../Components/Videos/PlayerLayout';
import {useLocale} from '../../Hooks/useLocale';
import {selectVideo} from '../../Reducers/listingSelectors';

/** Route params: `videoId`. */
export function VideoPlayerScreen({route}) {
  const {t} = useLocale();
  const video = useSelector(state => selectVideo(state, route.params.videoId));
  if (!video) {
    return <NotFoundScreen />;
  }

  return (
    <PlayerLayout
      title={video.title}
      credit={t('player.by', {name: video.creator})}
      playerUrl={video.playerUrl}
      pageUrl={video.url}
      offlineTitle={t('videos.needsSignal')}
    />
  );
}
