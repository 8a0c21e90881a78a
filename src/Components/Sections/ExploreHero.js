import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {selectIsOnline} from '../../Reducers/deviceSlice';
import {selectRegion, selectTimeOfDay} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {ROUTES} from '../../Services/routeNames';
import {
  MIN_TARGET_SIZE,
  RADII,
  SCREEN_MARGIN,
  SPACING,
} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {SearchButton} from '../Common/SearchField';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {RegionSheet} from './RegionSheet';

const HEIGHT_BELOW_STATUS_BAR = 261;
const SEARCH_OVERLAP = 22;
const PALETTES_BY_TIME_OF_DAY = {
  morning: 'morning',
  midday: 'midday',
  afternoon: 'midday',
  sunset: 'sunset',
  evening: 'dusk',
};

export function ExploreHero() {
  const {colors, isDark} = useTheme();
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const regionName = getDisplayName(useSelector(selectRegion), language);
  const timeOfDay = useSelector(selectTimeOfDay);
  const isOnline = useSelector(selectIsOnline);
  const [isRegionSheetVisible, setIsRegionSheetVisible] = useState(false);

  return (
    <View>
      <View
        style={[
          styles.hero,
          {
            minHeight: insets.top + HEIGHT_BELOW_STATUS_BAR,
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
          <Touchable
            aria-label={t('regions.change', {region: regionName})}
            onPress={() => setIsRegionSheetVisible(true)}
            style={[
              styles.regionButton,
              {backgroundColor: colors.headerControl},
            ]}>
            <Icon name="location" size={16} color="accent" />
            <Text variant="subheading" color="onHeader">
              {regionName}
            </Text>
            <Icon name="chevron-down" size={16} color="onHeader" />
          </Touchable>
        </View>
        <Text
          variant={language === 'th' ? 'title' : 'display'}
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
  controls: {flexDirection: 'row', justifyContent: 'space-between'},
  regionButton: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
  },
  search: {marginTop: -SEARCH_OVERLAP, marginHorizontal: SCREEN_MARGIN},
});
