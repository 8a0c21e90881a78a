import {useDispatch, useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectRecentSearches,
  setRecentSearches,
} from '../../Reducers/recentSearchesSlice';
import {showToast} from '../../Reducers/toastSlice';
import {RowGroup} from '../Common/Card';
import {ChipGroup} from '../Common/Chip';
import {ListRow} from '../Common/ListRow';
import {ScreenScroll} from '../Common/Screen';
import {Section} from '../Common/Section';
import {CategoryChips} from '../Sections/CategoryChips';

/** What the search screen offers before anything is typed. */
export function SearchStart({onSelectQuery}) {
  const {t} = useLocale();
  const dispatch = useDispatch();
  const queries = useSelector(selectRecentSearches);

  function clearQueries() {
    dispatch(setRecentSearches([]));
    dispatch(
      showToast({
        textKey: 'search.recentCleared',
        undoAction: setRecentSearches(queries),
      }),
    );
  }

  return (
    <ScreenScroll isFullBleed>
      {queries.length > 0 && (
        <Section
          title={t('search.recent')}
          actionLabel={t('filters.clear')}
          onAction={clearQueries}>
          <RowGroup>
            {queries.map(query => (
              <ListRow
                key={query}
                icon="time-outline"
                title={query}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={t('search.browse')}>
        <ChipGroup>
          <CategoryChips />
        </ChipGroup>
      </Section>
    </ScreenScroll>
  );
}
