import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {CatalogNotice} from '../../Components/Common/CatalogNotice';
import {ChipRow} from '../../Components/Common/Chip';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {AreaCarousel} from '../../Components/Sections/AreaCarousel';
import {CategoryChips} from '../../Components/Sections/CategoryChips';
import {ConditionsStrip} from '../../Components/Sections/ConditionsStrip';
import {ExploreHero} from '../../Components/Sections/ExploreHero';
import {ExploreSkeleton} from '../../Components/Sections/ExploreSkeleton';
import {GoodRightNow} from '../../Components/Sections/GoodRightNow';
import {Highlights} from '../../Components/Sections/Highlights';
import {LocationPrompt} from '../../Components/Sections/LocationPrompt';
import {useLocale} from '../../Hooks/useLocale';
import {useSearchIndex} from '../../Hooks/useSearchResults';
import {useTheme} from '../../Hooks/useTheme';
import {selectLocationPermission} from '../../Reducers/deviceSlice';
import {SCREEN_MARGIN} from '../../Theme/layout';

const STATUS_BAR_COVER_OFFSET = 24;

export function ExploreScreen() {
  const {colors} = useTheme();
  const {t} = useLocale();
  const insets = useSafeAreaInsets();
  const canAskForLocation =
    useSelector(selectLocationPermission) === 'undetermined';
  const [isScrolled, setIsScrolled] = useState(false);
  // Builds the index in the background, so that it is ready when the search screen opens.
  useSearchIndex();

  return (
    <Screen>
      <ScreenScroll
        isFullBleed
        refreshControl={<PullToRefresh />}
        onScroll={event =>
          setIsScrolled(
            event.nativeEvent.contentOffset.y > STATUS_BAR_COVER_OFFSET,
          )
        }
        scrollEventThrottle={32}
        contentContainerStyle={styles.content}>
        <ExploreHero />
        <ConditionsStrip />
        <CatalogGate skeleton={<ExploreSkeleton />}>
          <CatalogNotice style={styles.inset} />
          <ChipRow>
            <CategoryChips />
          </ChipRow>
          <GoodRightNow />
          {canAskForLocation && <LocationPrompt style={styles.inset} />}
          <AreaCarousel />
          <Highlights
            title={t('explore.firstVisit')}
            categories={['attraction', 'temple', 'viewpoint', 'island']}
          />
          <Highlights
            title={t('explore.whereToEat')}
            categories={['restaurant']}
          />
        </CatalogGate>
      </ScreenScroll>
      {isScrolled && (
        <View
          style={[
            styles.statusBarCover,
            {height: insets.top, backgroundColor: colors.headerStart},
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  inset: {marginHorizontal: SCREEN_MARGIN},
  statusBarCover: {position: 'absolute', top: 0, left: 0, right: 0},
});
