import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectRegion} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {getTabRouteName, ROUTES} from '../../Services/routeNames';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';

export function VisitorLinks({style}) {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const region = getDisplayName(useSelector(selectRegion), language);
  const openGuides = () =>
    navigation.navigate(getTabRouteName(ROUTES.COMMUNITY), {
      screen: ROUTES.COMMUNITY,
      params: {section: 'guides'},
      pop: true,
    });

  return (
    <RowGroup style={style}>
      <ListRow
        leading={<IconTile icon="book-outline" />}
        title={t('explore.newHere', {region})}
        subtitle={t('explore.newHereDetail')}
        onPress={openGuides}
      />
      <ListRow
        leading={<IconTile icon="bus-outline" />}
        title={t('buses.title')}
        subtitle={t('explore.busesDetail')}
        onPress={() => navigation.navigate(ROUTES.BUSES)}
      />
    </RowGroup>
  );
}
