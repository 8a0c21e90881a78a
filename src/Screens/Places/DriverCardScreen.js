import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Artwork} from '../../Components/Common/Artwork';
import {BackButton} from '../../Components/Common/BackButton';
import {Card, Divider} from '../../Components/Common/Card';
import {HeaderGradient} from '../../Components/Common/HeaderGradient';
import {Icon} from '../../Components/Common/Icon';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {Text} from '../../Components/Common/Text';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {SayInThaiButton} from '../../Components/Places/SayInThaiButton';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlace} from '../../Reducers/placeSelectors';
import {selectAreasById, selectRegion} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {RADII, SCREEN_MARGIN, SPACING} from '../../Theme/layout';

const MAX_LARGE_NAME_LENGTH = 26;
// The driver reads these, so they are Thai whatever the interface language is.
const THAI = {lng: 'th'};

/** Route params: `placeId`. */
export function DriverCardScreen({route}) {
  const {t, language} = useLocale();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  const place = useSelector(state => selectPlace(state, route.params.placeId));
  const area = useSelector(selectAreasById).get(place?.areaId);
  const region = useSelector(selectRegion);
  if (!place) {
    return <NotFoundScreen />;
  }
  const driverName = getDisplayName(place, 'th');
  const request = t('driver.request', THAI);
  const location = t('driver.location', {
    ...THAI,
    area: area.nameTh,
    region: region.nameTh,
  });

  return (
    <Screen>
      <HeaderGradient />
      <View style={[styles.header, {paddingTop: insets.top + SPACING.sm}]}>
        <BackButton isModal />
        <Text
          variant="title"
          color="onHeader"
          role="heading"
          style={styles.shrinking}>
          {t('driver.title')}
        </Text>
      </View>
      <ScreenScroll tabIndex={0} contentContainerStyle={styles.content}>
        <Card style={styles.card}>
          <Artwork
            photo={place.photos?.[0]}
            illustration={pickPlaceIllustration(place)}
            style={isNarrow ? styles.narrowImage : styles.image}
          />
          <View style={styles.texts}>
            <Text variant="metric" color="textSecondary" align="center">
              {request}
            </Text>
            <Text
              variant="metricLarge"
              align="center"
              selectable
              style={
                driverName.length > MAX_LARGE_NAME_LENGTH && styles.longName
              }>
              {driverName}
            </Text>
            <Text variant="metric" align="center">
              {location}
            </Text>
            {place.phone && (
              <Text variant="metric" color="primary" align="center" selectable>
                {t('driver.phone', {...THAI, phone: place.phone})}
              </Text>
            )}
          </View>
          {language !== 'th' && (
            <View style={styles.meaning}>
              <Divider />
              <Text
                variant="caption"
                color="textSecondary"
                align="center"
                style={styles.meaningLabel}>
                {t('driver.meaningLabel')}
              </Text>
              <Text variant="label" align="center">
                {t('driver.request')} {place.name}
              </Text>
            </View>
          )}
        </Card>
        <View style={styles.offlineNote}>
          <Icon name="checkmark-circle-outline" size={16} color="onHeader" />
          <Text variant="caption" color="onHeader" style={styles.shrinking}>
            {t('driver.worksOffline')}
          </Text>
        </View>
      </ScreenScroll>
      <View
        style={[
          styles.footer,
          {paddingBottom: Math.max(insets.bottom, SPACING.md)},
        ]}>
        <SayInThaiButton text={`${request} ${driverName} ${location}`} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_MARGIN,
  },
  shrinking: {flexShrink: 1},
  content: {paddingBottom: SPACING.lg},
  footer: {paddingHorizontal: SCREEN_MARGIN, paddingTop: SPACING.sm},
  card: {borderRadius: RADII.sheet, overflow: 'hidden'},
  image: {height: 196},
  narrowImage: {height: 96},
  texts: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  longName: {fontSize: 36, lineHeight: 54},
  meaning: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.xxl,
  },
  meaningLabel: {marginTop: SPACING.md},
  offlineNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
});
