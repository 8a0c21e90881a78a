import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {usePlaceSummary} from '../../Hooks/usePlaceSummary';
import {useSearchResults} from '../../Hooks/useSearchResults';
import {selectCuratedPlaces} from '../../Reducers/placeSelectors';
import {joinDetails} from '../../Services/formatting';
import {ListRow} from '../Common/ListRow';
import {Sheet} from '../Common/Sheet';
import {Text} from '../Common/Text';
import {TextField} from '../Common/TextField';

const MAX_OPTION_COUNT = 5;

function PlaceOption({place, onSelect}) {
  const {name, categoryLabel, areaName} = usePlaceSummary(place);
  return (
    <ListRow
      icon="location-outline"
      title={name}
      subtitle={joinDetails(categoryLabel, areaName)}
      onPress={() => onSelect(place.id)}
    />
  );
}

function PlaceSearch({onSelect}) {
  const {t} = useLocale();
  const [query, setQuery] = useState('');
  const curatedPlaces = useSelector(selectCuratedPlaces);
  const matches = useSearchResults(query)
    ?.filter(document => document.type === 'place')
    .map(document => document.record);
  const places = (matches ?? curatedPlaces).slice(0, MAX_OPTION_COUNT);

  return (
    <>
      <TextField
        isInSheet
        icon="search-outline"
        label={t('chats.placeName')}
        value={query}
        onChangeText={setQuery}
      />
      <View>
        {places.map(place => (
          <PlaceOption key={place.id} place={place} onSelect={onSelect} />
        ))}
        {places.length === 0 && (
          <Text color="textSecondary">{t('chats.noPlaceMatch')}</Text>
        )}
      </View>
    </>
  );
}

export function SharePlaceSheet({isVisible, onSelect, onClose}) {
  const {t} = useLocale();

  function selectPlaceId(placeId) {
    onClose();
    onSelect(placeId);
  }

  return (
    <Sheet
      isVisible={isVisible}
      title={t('chats.sharePlace')}
      onClose={onClose}>
      <PlaceSearch onSelect={selectPlaceId} />
    </Sheet>
  );
}
