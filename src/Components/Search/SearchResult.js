import {useNavigation} from '@react-navigation/native';
import {useLocale} from '../../Hooks/useLocale';
import {joinDetails} from '../../Services/formatting';
import {getDisplayName} from '../../Services/names';
import {ROUTES} from '../../Services/routeNames';
import {PlaceRow} from '../Cards/PlaceRow';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {DayPassRow} from '../DayPasses/DayPassCard';
import {EventRow} from '../Events/EventRow';
import {GuideRow} from '../Guides/GuideRow';
import {TrailRow} from '../Trails/TrailRow';

function AreaResult({area, onOpen}) {
  const {t, language} = useLocale();
  const navigation = useNavigation();

  function handlePress() {
    onOpen();
    navigation.navigate(ROUTES.PLACE_LIST, {filters: {areaIds: [area.id]}});
  }

  return (
    <Card>
      <ListRow
        leading={<IconTile icon="location-outline" />}
        title={getDisplayName(area, language)}
        subtitle={joinDetails(t('filters.groups.areaIds'), area.tagline)}
        onPress={handlePress}
      />
    </Card>
  );
}

/** `result` is a search document; `onOpen` runs before its screen opens. */
export function SearchResult({result: {type, record}, onOpen}) {
  switch (type) {
    case 'area':
      return <AreaResult area={record} onOpen={onOpen} />;
    case 'place':
      return <PlaceRow place={record} onOpen={onOpen} />;
    case 'trail':
      return <TrailRow trail={record} onOpen={onOpen} />;
    case 'event':
      return <EventRow event={record} onOpen={onOpen} />;
    case 'daypass':
      return <DayPassRow dayPass={record} onOpen={onOpen} />;
    case 'guide':
      return <GuideRow guide={record} onOpen={onOpen} />;
    default:
      throw new Error(`Unknown search document type: ${type}`);
  }
}
