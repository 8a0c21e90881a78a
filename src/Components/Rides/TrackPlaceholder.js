import {useLocale} from '../../Hooks/useLocale';
import {RADII} from '../../Theme/layout';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {ErrorView} from '../Common/StateView';

/** Replaces a detail screen until its points have loaded. `track` comes from useTrackPoints. */
export function TrackPlaceholder({title, track, trailing}) {
  const {t} = useLocale();

  return (
    <Screen>
      <ScreenHeader title={title} trailing={trailing} />
      <ScreenScroll>
        {track.failure ? (
          <ErrorView
            title={t('rides.trackFailed')}
            failure={track.failure}
            onRetry={track.retry}
          />
        ) : (
          <Skeleton>
            <SkeletonBlock height={250} borderRadius={RADII.card} />
          </Skeleton>
        )}
      </ScreenScroll>
    </Screen>
  );
}
