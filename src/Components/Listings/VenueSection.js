import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectPlace} from '../../Reducers/placeSelectors';
import {getDisplayName} from '../../Services/names';
import {ROUTES} from '../../Services/routeNames';
import {Card} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {Section} from '../Common/Section';
import {MiniMap} from '../Map/MiniMap';

/** The venue's map, and a link to its place where the guide has one. */
export function VenueSection({venue, icon, color}) {
  const {t, language} = useLocale();
  const navigation = useNavigation();
  const place = useSelector(state => selectPlace(state, venue.placeId));
  // A venue has no area when it is outside the region, and so beyond its map.
  if (venue.lat === undefined || !venue.areaId) {
    return null;
  }

  return (
    <Section title={t('listings.venue')}>
      <MiniMap location={{...venue, icon, color}} caption={venue.name} />
      {place && (
        <Card>
          <ListRow
            leading={<IconTile icon="location-outline" />}
            title={getDisplayName(place, language)}
            subtitle={t('listings.aboutVenue')}
            onPress={() =>
              navigation.navigate(ROUTES.PLACE_DETAIL, {placeId: place.id})
            }
          />
        </Card>
      )}
    </Section>
  );
}
