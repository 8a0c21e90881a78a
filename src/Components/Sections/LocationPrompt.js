import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  requestLocationPermission,
  selectLocationPermission,
} from '../../Reducers/deviceSlice';
import {Notice} from '../Common/Notice';

/** Asks for the location permission, or links to the settings; hidden once it is granted. */
export function LocationPrompt({message, style}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const permission = useSelector(selectLocationPermission);
  if (permission === 'granted') {
    return null;
  }

  return (
    <Notice
      tone="info"
      icon="navigate-outline"
      title={t(`location.${permission}.title`)}
      message={message ?? t('location.nearbyBenefit')}
      action={{
        label: t(`location.${permission}.action`),
        onPress: () => dispatch(requestLocationPermission()),
      }}
      style={style}
    />
  );
}
