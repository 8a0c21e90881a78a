import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {PullToRefresh} from '../../Components/Common/PullToRefresh';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {Section} from '../../Components/Common/Section';
import {StatusBarCover} from '../../Components/Common/StatusBarCover';
import {CamGrid} from '../../Components/Videos/CamGrid';
import {DailyForecast} from '../../Components/Weather/DailyForecast';
import {ReportRows} from '../../Components/Weather/ReportRows';
import {SeaCard} from '../../Components/Weather/SeaCard';
import {SeaGuidance} from '../../Components/Weather/SeaGuidance';
import {WeatherHeader} from '../../Components/Weather/WeatherHeader';
import {WeatherNotice} from '../../Components/Weather/WeatherNotice';
import {WeatherSkeleton} from '../../Components/Weather/WeatherSkeleton';
import {useIsScrolled} from '../../Hooks/useIsScrolled';
import {useLocale} from '../../Hooks/useLocale';
import {selectCams} from '../../Reducers/listingSelectors';
import {
  selectWeather,
  selectWeatherArea,
  selectWeatherFailure,
} from '../../Reducers/weatherSlice';
import {ROUTES} from '../../Services/routeNames';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';

const MAX_CAM_COUNT = 4;

export function WeatherScreen({navigation}) {
  const {t} = useLocale();
  const weather = useSelector(selectWeather);
  const failure = useSelector(selectWeatherFailure);
  const areaId = useSelector(selectWeatherArea)?.id;
  const cams = useSelector(selectCams);
  const {isScrolled, scrollProps} = useIsScrolled();
  const isLoading = !weather && !failure;
  const camsOfAreaFirst = [
    ...cams.filter(cam => cam.areaId === areaId),
    ...cams.filter(cam => cam.areaId !== areaId),
  ];

  return (
    <Screen>
      <ScreenScroll
        isFullBleed
        refreshControl={<PullToRefresh />}
        {...scrollProps}
        contentContainerStyle={styles.content}>
        <WeatherHeader isLoading={isLoading} />
        <CatalogGate skeleton={<WeatherSkeleton />}>
          {isLoading ? (
            <WeatherSkeleton />
          ) : (
            <View style={styles.reports}>
              <WeatherNotice />
              <SeaCard />
              <ReportRows />
            </View>
          )}
          {weather?.forecast && <DailyForecast forecast={weather.forecast} />}
          <SeaGuidance />
          {cams.length > 0 && (
            <Section
              title={t('cams.title')}
              actionLabel={t('common.seeAll')}
              onAction={() => navigation.navigate(ROUTES.CAMS)}>
              <CamGrid cams={camsOfAreaFirst.slice(0, MAX_CAM_COUNT)} />
            </Section>
          )}
        </CatalogGate>
      </ScreenScroll>
      {isScrolled && <StatusBarCover />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingTop: 0},
  reports: {gap: SPACING.md, paddingHorizontal: SCREEN_MARGIN},
});
