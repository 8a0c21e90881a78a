import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {useLocale} from '../../Hooks/useLocale';
import {selectLocationPermission} from '../../Reducers/deviceSlice';
import {ROUTES} from '../../Services/routeNames';
import {ActionBar} from '../Common/ActionBar';
import {MapLocationPrompt} from '../Map/MapNotice';

/** `navigationParams` are NavigationScreen's. With location denied, the bar links to the settings. */
export function NavigateBar({navigationParams, secondaryAction}) {
  const {t} = useLocale();
  const navigation = useNavigation();
  const isBlocked = useSelector(selectLocationPermission) === 'blocked';

  return (
    <>
      {isBlocked && (
        <MapLocationPrompt
          message={t('navigation.locationBenefit')}
          style={styles.prompt}
        />
      )}
      <ActionBar
        secondaryAction={secondaryAction}
        primaryAction={{
          label: t('navigation.start'),
          icon: 'navigate-outline',
          isDisabled: isBlocked,
          onPress: () =>
            navigation.navigate(ROUTES.NAVIGATION, navigationParams),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({prompt: {borderRadius: 0}});
