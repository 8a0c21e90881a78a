import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {formatClockTime, joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {describeLeg, describeStop} from '../../Services/Plan/planText';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Button} from '../Common/Button';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {DirectionsSheet} from '../Map/DirectionsSheet';
import {buildPlaceLocation} from '../Map/placeLocation';
import {StopWarnings} from './StopCard';

/** The selected stop of the day map. */
export function DayMapStop({entry, number}) {
  const locale = useLocale();
  const {language} = locale;
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const {place, leg, startMinute} = entry;

  const name = getDisplayName(place, language);

  return (
    <Touchable
      aria-live="polite"
      onPress={() =>
        navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id})
      }
      style={styles.row}>
      {!isNarrow && (
        <Artwork
          photo={place.photos?.[0]}
          illustration={pickPlaceIllustration(place)}
          style={styles.image}
        />
      )}
      <View style={styles.fill}>
        <Text variant="subheading" numberOfLines={2}>
          {`${number}. ${name}`}
        </Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(
            formatClockTime(startMinute),
            describeStop(entry, locale),
          )}
        </Text>
        {leg && (
          <Text variant="caption" color="textSecondary">
            {describeLeg(leg, {isFromStay: number === 1, locale})}
          </Text>
        )}
        <StopWarnings entry={entry} />
      </View>
    </Touchable>
  );
}

/** Steps through the day's stops, and gives directions to `place`. `onStep` receives -1 or 1. */
export function DayMapControls({place, onStep}) {
  const {t, language} = useLocale();
  const isNarrow = useIsNarrowScreen();
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);

  return (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label={t('plan.previousStop')}
          onPress={() => onStep(-1)}
        />
        <Button
          isSmall
          icon={isNarrow ? null : 'navigate-outline'}
          label={t('places.directions')}
          onPress={() => setIsDirectionsVisible(true)}
          style={styles.fill}
        />
        <IconButton
          icon="chevron-forward"
          label={t('plan.nextStop')}
          onPress={() => onStep(1)}
        />
      </View>
      <DirectionsSheet
        isVisible={isDirectionsVisible}
        destination={buildPlaceLocation(place, language)}
        onClose={() => setIsDirectionsVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  image: {width: 72, height: 72, borderRadius: RADII.thumbnail},
  fill: {flex: 1},
});
