import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {AreaTiles} from '../../Components/Cards/AreaTiles';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

export function AreasScreen() {
  const {t} = useLocale();
  const areas = useSelector(selectAreas);
  const columnCount = useIsNarrowScreen() ? 2 : 3;
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const tileWidth = Math.floor(
    (gridWidth - (columnCount - 1) * SPACING.md) / columnCount,
  );

  return (
    <Screen>
      <ScreenHeader title={t('explore.findYourArea')} />
      <ScreenScroll
        refreshControl={<PullToRefresh />}
        contentContainerStyle={styles.grid}>
        <AreaTiles areas={areas} tileWidth={tileWidth} />
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    columnGap: SPACING.md,
  },
});
