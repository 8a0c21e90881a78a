import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectLocationPermission,
  selectPosition,
} from '../../Reducers/deviceSlice';
import {SCREEN_MARGIN} from '../../Theme/layout';
import {Notice} from '../Common/Notice';
import {LocationPrompt} from '../Sections/LocationPrompt';

/** Says why a list cannot be sorted by distance. */
export function NearestSortNotice() {
  const {t} = useLocale();
  const permission = useSelector(selectLocationPermission);
  const position = useSelector(selectPosition);

  if (permission !== 'granted') {
    return <LocationPrompt style={styles.notice} />;
  }
  return (
    <Notice
      tone="info"
      icon="navigate-outline"
      title={t(position ? 'location.farAway' : 'location.searching')}
      message={t('location.showingRecommended')}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: {marginHorizontal: SCREEN_MARGIN},
});
