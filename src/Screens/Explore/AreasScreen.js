import {StyleSheet, useWindowDimensions} from 'react-native';
import {useSelector} from 'react-redux';
import {AreaTiles} from '../../Components/Cards/AreaTiles';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

const COLUMN_COUNT = 3;

export function AreasScreen() {
  const {t} = useLocale();
  const areas = useSelector(selectAreas);
  const gridWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN;
  const tileWidth = Math.floor(
    (gridWidth - (COLUMN_COUNT - 1) * SPACING.md) / COLUMN_COUNT,
  );

  return (
    <Screen>
      <ScreenHeader title={t('explore.findYourArea')} />
      <ScreenScroll contentContainerStyle={styles.grid}>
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
