import {StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {refreshContent} from '../../Reducers/deviceSlice';
import {
  selectIsPhrasebookRefreshing,
  selectPhrasebook,
  selectPhrasebookFailure,
} from '../../Reducers/phrasebookSlice';
import {RADII, SPACING} from '../../Theme/layout';
import {ScreenScroll} from '../Common/Screen';
import {Skeleton, SkeletonBlock} from '../Common/Skeleton';
import {ErrorView} from '../Common/StateView';

const SKELETON_ROWS = [0, 1, 2, 3, 4];

/** Shows `children` once there is a phrasebook; before that, a skeleton or the cause of the failure. */
export function PhrasebookGate({children}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const phrasebook = useSelector(selectPhrasebook);
  const failure = useSelector(selectPhrasebookFailure);
  const isRefreshing = useSelector(selectIsPhrasebookRefreshing);

  if (phrasebook) {
    return children;
  }
  return (
    <ScreenScroll>
      {failure ? (
        <ErrorView
          title={t('phrasebook.loadFailed')}
          failure={failure}
          isRetrying={isRefreshing}
          onRetry={() => dispatch(refreshContent())}
        />
      ) : (
        <Skeleton style={styles.skeleton}>
          {SKELETON_ROWS.map(row => (
            <SkeletonBlock key={row} height={92} borderRadius={RADII.card} />
          ))}
        </Skeleton>
      )}
    </ScreenScroll>
  );
}

const styles = StyleSheet.create({skeleton: {gap: SPACING.md}});
