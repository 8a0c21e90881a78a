import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {CatalogNotice} from '../../Components/Common/CatalogNotice';
import {ChipRow} from '../../Components/Common/Chip';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {StatusBarCover} from '../../Components/Common/StatusBarCover';
import {NextStop} from '../../Components/Plan/NextStop';
import {RecordingNotice} from '../../Components/Recorder/RecordingNotice';
import {AreaCarousel} from '../../Components/Sections/AreaCarousel';
import {CategoryChips} from '../../Components/Sections/CategoryChips';
import {ComingUp} from '../../Components/Sections/ComingUp';
import {ConditionsStrip} from '../../Components/Sections/ConditionsStrip';
import {DayPassCarousel} from '../../Components/Sections/DayPassCarousel';
import {ExploreHero} from '../../Components/Sections/ExploreHero';
import {ExploreSkeleton} from '../../Components/Sections/ExploreSkeleton';
import {GoodRightNow} from '../../Components/Sections/GoodRightNow';
import {Highlights} from '../../Components/Sections/Highlights';
import {LocationPrompt} from '../../Components/Sections/LocationPrompt';
import {OfflineContent} from '../../Components/Sections/OfflineContent';
import {VisitorLinks} from '../../Components/Sections/VisitorLinks';
import {useIsScrolled} from '../../Hooks/useIsScrolled';
import {useLocale} from '../../Hooks/useLocale';
import {useSearchIndex} from '../../Hooks/useSearchResults';
import {
  selectIsOnline,
  selectLocationPermission,
} from '../../Reducers/deviceSlice';
import {SCREEN_MARGIN} from '../../Theme/layout';

export function ExploreScreen() {
  const {t} = useLocale();
  const canAskForLocation =
    useSelector(selectLocationPermission) === 'undetermined';
  const isOnline = useSelector(selectIsOnline);
  const {isScrolled, scrollProps} = useIsScrolled();
  // Builds the index in the background, so that it is ready when the search screen opens.
  useSearchIndex();

  return (
    <Screen>
      <ScreenScroll
        isFullBleed
        refreshControl={<PullToRefresh />}
        {...scrollProps}
        contentContainerStyle={styles.content}>
        <ExploreHero />
        <ConditionsStrip />
        <RecordingNotice style={styles.inset} />
        <CatalogGate isCompact skeleton={<ExploreSkeleton />}>
          <CatalogNotice style={styles.inset} />
          <ChipRow>
            <CategoryChips />
          </ChipRow>
          <NextStop />
          {!isOnline && <OfflineContent />}
          <GoodRightNow />
          {canAskForLocation && <LocationPrompt style={styles.inset} />}
          <AreaCarousel />
          <ComingUp />
          <DayPassCarousel />
          <Highlights
            title={t('explore.firstVisit')}
            categories={['attraction', 'temple', 'viewpoint', 'island']}
          />
          <Highlights
            title={t('explore.whereToEat')}
            categories={['restaurant']}
          />
          <VisitorLinks style={styles.inset} />
        </CatalogGate>
      </ScreenScroll>
      {isScrolled && <StatusBarCover />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  inset: {marginHorizontal: SCREEN_MARGIN},
});
