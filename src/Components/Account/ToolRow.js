import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {Icon} from '../Common/Icon';
import {ListRow} from '../Common/ListRow';

export function ToolRow({tool: {route, titleKey, icon, color = 'primary'}}) {
  const {t} = useLocale();
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Icon name={icon} color={color} />}
      title={t(titleKey)}
      onPress={() => navigation.navigate(route)}
    />
  );
}
