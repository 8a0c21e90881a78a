import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {Screen, ScreenScroll} from '../Common/Screen';
import {ScreenHeader} from '../Common/ScreenHeader';
import {StateView} from '../Common/StateView';

/** Replaces a detail screen whose record has left the catalog. */
export function NotFoundScreen() {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <Screen>
      <ScreenHeader title={t('withdrawn.title')} />
      <ScreenScroll>
        <StateView
          illustration={{scene: 'island', palette: 'morning'}}
          icon="help-circle-outline"
          title={t('withdrawn.heading')}
          message={t('withdrawn.message')}
          action={{label: t('withdrawn.action'), onPress: navigation.goBack}}
        />
      </ScreenScroll>
    </Screen>
  );
}
