import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {IconButton} from './IconButton';

export function BackButton({isModal = false, variant = 'header'}) {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      label={t(isModal ? 'common.close' : 'common.back')}
      variant={variant}
      onPress={navigation.goBack}
    />
  );
}
