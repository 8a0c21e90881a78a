import {StyleSheet, View} from 'react-native';
import {BackButton} from '../Common/BackButton';
import {MapPanelLayout} from './MapPanelLayout';
import {MissingMapNotice} from './MissingMapNotice';

/** A map of `focusPoint` with a back button and `actions`. Other props go to MapPanelLayout. */
export function MapScreenLayout({
  focusPoint,
  mapProps,
  actions,
  ...layoutProps
}) {
  return (
    <MapPanelLayout
      mapProps={{showsUserLocation: true, ...mapProps}}
      top={
        <View style={styles.buttons}>
          <BackButton variant="floating" />
          {actions}
        </View>
      }
      notices={<MissingMapNotice point={focusPoint} />}
      {...layoutProps}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
