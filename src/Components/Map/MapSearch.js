import {useState} from 'react';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useSearchResults} from '../../Hooks/useSearchResults';
import {selectAreasById} from '../../Reducers/regionSelectors';
import {getDisplayName} from '../../Services/names';
import {RowGroup} from '../Common/Card';
import {IconTile} from '../Common/IconTile';
import {ListRow} from '../Common/ListRow';
import {SearchField} from '../Common/SearchField';
import {MAP_LAYERS, buildPin} from './mapLayers';
import {MapNotices, MapOverlayInset} from './MapOverlay';

// As many rows as fit above the keyboard on a small phone.
const MAX_RESULT_COUNT = 4;

function ResultRow({result: {type, record}, onPress}) {
  const {t, language} = useLocale();
  const area = useSelector(selectAreasById).get(record.areaId);
  if (type === 'area') {
    return (
      <ListRow
        leading={<IconTile icon="location-outline" />}
        title={getDisplayName(record, language)}
        subtitle={t('filters.groups.areaIds')}
        onPress={onPress}
      />
    );
  }
  const {name, icon, color} = buildPin(type, record, language);
  return (
    <ListRow
      leading={<IconTile icon={icon} color={color} />}
      title={name}
      subtitle={area && getDisplayName(area, language)}
      onPress={onPress}
    />
  );
}

/**
 * Calls `onSelect` with the chosen search document: an area, or a record of a map layer.
 * The results replace `children`, the rest of the map's overlay.
 */
export function MapSearch({trailing, onSelect, children}) {
  const {t} = useLocale();
  const [query, setQuery] = useState('');
  const results = useSearchResults(query)?.filter(
    ({type, record}) =>
      type === 'area' || (type in MAP_LAYERS && record.lat !== undefined),
  );

  function selectResult(result) {
    setQuery('');
    Keyboard.dismiss();
    onSelect(result);
  }

  return (
    <>
      <MapOverlayInset>
        <SearchField
          placeholder={t('map.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={() => results?.[0] && selectResult(results[0])}
          trailing={trailing}
        />
      </MapOverlayInset>
      {query.trim() === '' ? (
        children
      ) : (
        <MapNotices>
          <RowGroup>
            {results?.slice(0, MAX_RESULT_COUNT).map(result => (
              <ResultRow
                key={`${result.type}:${result.record.id}`}
                result={result}
                onPress={() => selectResult(result)}
              />
            ))}
            {results?.length === 0 && (
              <ListRow
                icon="search-outline"
                title={t('search.emptyTitle', {query: query.trim()})}
              />
            )}
          </RowGroup>
        </MapNotices>
      )}
    </>
  );
}
