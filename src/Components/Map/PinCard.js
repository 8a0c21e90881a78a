import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {useTheme} from '../../Hooks/useTheme';
import {RADII, SPACING} from '../../Theme/layout';
import {Artwork} from '../Common/Artwork';
import {Card} from '../Common/Card';
import {Icon} from '../Common/Icon';
import {IconButton} from '../Common/IconButton';
import {Text} from '../Common/Text';
import {Touchable} from '../Common/Touchable';
import {DirectionsSheet} from './DirectionsSheet';

/** The card of the selected `pin`. `children` are badges. */
export function PinCard({
  pin,
  categoryLabel,
  details,
  photo,
  illustration,
  onPress,
  children,
}) {
  const {shadows} = useTheme();
  const {t} = useLocale();
  const isNarrow = useIsNarrowScreen();
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);
  const {name, lat, lng, icon, color, isBoatOnly} = pin;

  return (
    <Card testID="pin-card" style={[styles.card, shadows.floating]}>
      <Touchable onPress={onPress} style={styles.summary}>
        {!isNarrow && (
          <Artwork
            photo={photo}
            illustration={illustration}
            style={styles.image}
          />
        )}
        <View style={[styles.texts, isNarrow && styles.textsAlone]}>
          <View style={styles.category}>
            <Icon name={icon} size={14} color={color} />
            <Text variant="micro" color={color}>
              {categoryLabel}
            </Text>
          </View>
          <Text variant="subheading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {details}
          </Text>
          {children}
        </View>
      </Touchable>
      <IconButton
        variant="primary"
        icon="navigate-outline"
        label={t('places.directions')}
        onPress={() => setIsDirectionsVisible(true)}
      />
      <DirectionsSheet
        isVisible={isDirectionsVisible}
        destination={{name, lat, lng, icon, color, isBoatOnly}}
        onClose={() => setIsDirectionsVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    paddingRight: SPACING.md,
  },
  summary: {flex: 1, flexDirection: 'row', gap: SPACING.md},
  image: {width: 96, minHeight: 96, borderRadius: RADII.thumbnail},
  texts: {flex: 1, alignItems: 'flex-start', justifyContent: 'center', gap: 2},
  textsAlone: {padding: SPACING.xs},
  category: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
