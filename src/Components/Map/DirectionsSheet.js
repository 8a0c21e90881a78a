import {useNavigation} from '@react-navigation/native';
import {Platform, StyleSheet, View} from 'react-native';
import {useHandoff} from '../../Hooks/useHandoff';
import {useLocale} from '../../Hooks/useLocale';
import {buildDirectionsUrl} from '../../Services/links';
import {ROUTES} from '../../Services/routeNames';
import {Icon} from '../Common/Icon';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {Notice} from '../Common/Notice';
import {Sheet} from '../Common/Sheet';

/** `destination` is `{name, lat, lng, icon, color, isBoatOnly?}`. */
export function DirectionsSheet({isVisible, destination, onClose}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const {openUrl} = useHandoff();

  function openWalkingRoute() {
    onClose();
    navigation.navigate(ROUTES.WALKING_ROUTE, {destination});
  }

  // Driving is always handed off, because our data on one-way streets is unverified.
  function openMapApp() {
    onClose();
    openUrl(buildDirectionsUrl(destination, Platform.OS));
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('places.directions')}
      onClose={onClose}>
      {destination.isBoatOnly && (
        <Notice
          icon="boat-outline"
          title={t('facts.boatOnly.title')}
          message={t('facts.boatOnly.detail')}
        />
      )}
      <View style={styles.rows}>
        {!destination.isBoatOnly && (
          <ListRow
            leading={<IconTile icon="walk-outline" />}
            title={t('directions.walk')}
            subtitle={t('directions.walkDetail')}
            onPress={openWalkingRoute}
          />
        )}
        <ListRow
          leading={<IconTile icon="car-outline" />}
          title={t('directions.mapApp')}
          subtitle={t('directions.mapAppDetail')}
          trailing={
            <Icon name="open-outline" size={18} color="textSecondary" />
          }
          onPress={openMapApp}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the rows' own padding, so that they align with the title.
  rows: {marginHorizontal: -14},
});
