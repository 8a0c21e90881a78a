import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {BackButton} from '../../Components/Common/BackButton';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Screen, ScreenScroll} from '../../Components/Common/Screen';
import {HeaderSurface} from '../../Components/Common/ScreenHeader';
import {ScreenList} from '../../Components/Common/ScreenList';
import {SearchField} from '../../Components/Common/SearchField';
import {StateView} from '../../Components/Common/StateView';
import {SearchResult} from '../../Components/Search/SearchResult';
import {SearchStart} from '../../Components/Search/SearchStart';
import {useLocale} from '../../Hooks/useLocale';
import {useSearchResults} from '../../Hooks/useSearchResults';
import {addRecentSearch} from '../../Reducers/recentSearchesSlice';
import {SPACING} from '../../Theme/layout';

function SearchResults({query, onOpen}) {
  const {t} = useLocale();
  const results = useSearchResults(query);

  if (!results) {
    return <RowCardsSkeleton />;
  }
  if (results.length === 0) {
    return (
      <ScreenScroll>
        <StateView
          illustration={{scene: 'viewpoint', palette: 'morning'}}
          icon="search-outline"
          title={t('search.emptyTitle', {query: query.trim()})}
          message={t('search.emptyMessage')}
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      scrollResetKey={results}
      data={results}
      keyExtractor={({type, record}) => `${type}:${record.id}`}
      getItemType={result => result.type}
      renderItem={({item}) => <SearchResult result={item} onOpen={onOpen} />}
    />
  );
}

export function SearchScreen() {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const saveQuery = () => dispatch(addRecentSearch(query));

  return (
    <Screen>
      <HeaderSurface>
        <View style={styles.searchRow}>
          <BackButton />
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={saveQuery}
            style={styles.field}
          />
        </View>
      </HeaderSurface>
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        {query.trim() === '' ? (
          <SearchStart onSelectQuery={setQuery} />
        ) : (
          <SearchResults query={query} onOpen={saveQuery} />
        )}
      </CatalogGate>
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  field: {flex: 1},
});
