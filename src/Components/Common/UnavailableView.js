import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {ScreenScroll} from './Screen';
import {StateView} from './StateView';

/** Replaces a record that is deleted or out of reach, and offers to go back. Props go to StateView. */
export function UnavailableView(stateProps) {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <ScreenScroll>
      <StateView
        illustration={{scene: 'island', palette: 'morning'}}
        action={{label: t('withdrawn.action'), onPress: navigation.goBack}}
        {...stateProps}
      />
    </ScreenScroll>
  );
}
