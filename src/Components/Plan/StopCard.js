import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import Sortable from 'react-native-sortables';
import {useSelector} from 'react-redux';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useStopName} from '../../Hooks/useStopName';
import {selectAreasById} from '../../Reducers/regionSelectors';
import {describeStop} from '../../Services/Plan/planText';
import {describeReason} from '../../Services/Plan/reasons';
import {isConflict} from '../../Services/Plan/warnings';
import {ROUTES} from '../../Services/routeNames';
import {pickPlaceIllustration} from '../../Theme/illustrations';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';

const IMAGE_SIZE = 72;
const REMARK_LINE_HEIGHT = 18;
const WITHDRAWN_ILLUSTRATION = {scene: 'island', palette: 'dusk'};

function StopRemark({icon, color, text}) {
  const {fontScale} = useWindowDimensions();

  return (
    <View style={styles.remark}>
      <View
        style={[styles.remarkIcon, {height: REMARK_LINE_HEIGHT * fontScale}]}>
        <Icon name={icon} size={14} color={color} />
      </View>
      <Text variant="caption" color={color} style={styles.fill}>
        {text}
      </Text>
    </View>
  );
}

export function StopWarnings({entry: {place, warnings}}) {
  const {t} = useLocale();

  return warnings.map(warning => (
    <StopRemark
      key={warning}
      icon={warning === 'hoursUnknown' ? 'help-circle-outline' : 'warning'}
      color={
        isConflict(warning) || warning === 'ripCurrents'
          ? 'danger'
          : 'textSecondary'
      }
      text={t(`plan.warnings.${warning}`, {age: place?.minimumAge})}
    />
  ));
}

export function StopCard({entry, timeline, itinerary, onOpenMenu}) {
  const locale = useLocale();
  const navigation = useNavigation();
  const {stop, place, warnings} = entry;
  const area = useSelector(selectAreasById).get(place?.areaId);
  const name = useStopName(stop);
  const layout = useIsNarrowScreen() ? stackedStyles : rowStyles;

  return (
    <Card testID="stop">
      <View style={styles.row}>
        <Touchable
          onPress={() =>
            navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: stop.placeId})
          }
          style={layout.summary}>
          <Artwork
            photo={place?.photos?.[0]}
            illustration={
              place ? pickPlaceIllustration(place) : WITHDRAWN_ILLUSTRATION
            }
            style={layout.image}
          />
          <View style={layout.texts}>
            <Text testID="stop-name" variant="subheading" numberOfLines={3}>
              {name}
            </Text>
            {place && (
              <Text variant="caption" color="textSecondary">
                {describeStop(entry, locale)}
              </Text>
            )}
            {!warnings.some(isConflict) && (
              <StopRemark
                icon="sparkles"
                color="accentText"
                text={describeReason(entry, {
                  timeline,
                  itinerary,
                  area,
                  locale,
                })}
              />
            )}
          </View>
        </Touchable>
        <View style={layout.controls}>
          {/* Screen readers reorder through the menu. */}
          <Sortable.Handle>
            <View aria-hidden testID="drag-handle" style={styles.handle}>
              <Icon
                name="reorder-two-outline"
                size={22}
                color="textSecondary"
              />
            </View>
          </Sortable.Handle>
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={locale.t('plan.stop.menu', {name})}
            onPress={onOpenMenu}
          />
        </View>
      </View>
      {(warnings.length > 0 || Boolean(stop.note)) && (
        <View style={styles.footer}>
          <StopWarnings entry={entry} />
          {Boolean(stop.note) && (
            <StopRemark
              icon="create-outline"
              color="textPrimary"
              text={stop.note}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const rowStyles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.sm,
    // The icons of the controls are narrower than their targets.
    marginRight: -SPACING.sm,
  },
  image: {
    width: IMAGE_SIZE,
    minHeight: IMAGE_SIZE,
    borderRadius: RADII.thumbnail,
  },
  texts: {flex: 1, justifyContent: 'center', gap: 1},
  controls: {justifyContent: 'space-between'},
});

/** The texts take the card's whole width, under the image and the controls. */
const stackedStyles = StyleSheet.create({
  summary: {flex: 1, gap: SPACING.xs, padding: SPACING.sm},
  image: {
    height: 56,
    marginRight: 2 * MIN_TARGET_SIZE - SPACING.sm,
    borderRadius: RADII.thumbnail,
  },
  texts: {gap: 1, paddingHorizontal: SPACING.xs},
  controls: {position: 'absolute', top: 14, right: 0, flexDirection: 'row'},
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  fill: {flex: 1},
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  footer: {gap: 2, paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm},
  remark: {flexDirection: 'row', gap: SPACING.xs},
  remarkIcon: {justifyContent: 'center'},
});
