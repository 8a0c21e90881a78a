import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useIsLargeText, useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {selectRegion, selectTimeOfDay} from '../../Reducers/regionSelectors';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {getDisplayName} from '../../Services/names';
import {ROUTES} from '../../Services/routeNames';
import {SCREEN_MARGIN, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {HeaderPill} from '../Common/HeaderPill';
import {IconButton} from '../Common/IconButton';
import {SearchButton} from '../Common/SearchField';
import {Text} from '../Common/Text';
import {NotificationsButton} from '../Notifications/NotificationsButton';
import {RegionSheet} from './RegionSheet';

const MAX_HEIGHT_BELOW_STATUS_BAR = 261;
const MAX_WINDOW_SHARE = 0.34;
const SEARCH_OVERLAP = 22;
const PALETTES_BY_TIME_OF_DAY = {
  morning: 'morning',
  midday: 'midday',
  afternoon: 'midday',
  sunset: 'sunset',
  evening: 'dusk',
};

function EmergencyButton({isCompact}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const props = {
    icon: 'medkit',
    label: t('emergency.title'),
    onPress: () => navigation.navigate(ROUTES.EMERGENCY),
  };
  return isCompact ? (
    <IconButton variant="header" {...props} />
  ) : (
    <HeaderPill {...props} />
  );
}

export function ExploreHero() {
  const {isDark} = useTheme();
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const regionName = getDisplayName(useSelector(selectRegion), language);
  const timeOfDay = useSelector(selectTimeOfDay);
  const isOnline = useSelector(selectIsOnline);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  const height = Math.min(
    MAX_HEIGHT_BELOW_STATUS_BAR,
    useWindowDimensions().height * MAX_WINDOW_SHARE,
  );
  const [isRegionSheetVisible, setIsRegionSheetVisible] = useState(false);

  return (
    <View>
      <View
        style={[
          styles.hero,
          {
            minHeight: insets.top + height,
            paddingTop: insets.top + SPACING.sm,
          },
        ]}>
        <Artwork
          illustration={{
            scene: 'hero',
            palette: isDark ? 'dusk' : PALETTES_BY_TIME_OF_DAY[timeOfDay],
          }}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.controls}>
          <HeaderPill
            hasChevron
            variant="subheading"
            icon="location"
            label={regionName}
            aria-label={t('regions.change', {region: regionName})}
            onPress={() => setIsRegionSheetVisible(true)}
          />
          <View style={styles.controls}>
            <EmergencyButton
              isCompact={isLargeText || (isSignedIn && isNarrow)}
            />
            {isSignedIn && <NotificationsButton />}
          </View>
        </View>
        <Text
          variant={language === 'th' || isNarrow ? 'title' : 'display'}
          color="onHeader"
          role="heading">
          {t(`explore.headline.${isOnline ? timeOfDay : 'offline'}`, {
            region: regionName,
          })}
        </Text>
      </View>
      <SearchButton
        placeholder={t('search.placeholder')}
        onPress={() => navigation.navigate(ROUTES.SEARCH)}
        style={styles.search}
        trailing={
          <IconButton
            icon="options-outline"
            label={t('filters.title')}
            onPress={() =>
              navigation.navigate(ROUTES.PLACE_LIST, {isFilterSheetOpen: true})
            }
          />
        }
      />
      <RegionSheet
        isVisible={isRegionSheetVisible}
        onClose={() => setIsRegionSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: SPACING.xxxl,
  },
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  search: {marginTop: -SEARCH_OVERLAP, marginHorizontal: SCREEN_MARGIN},
});
