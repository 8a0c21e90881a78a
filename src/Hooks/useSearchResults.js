import {useDeferredValue, useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectCatalog} from '../Reducers/catalogSlice';
import {getSearchIndex} from '../Services/Search/catalogSearch';
import {searchDocuments} from '../Services/Search/searchQuery';

/** Returns the catalog's search index, or null while it is being built. */
export function useSearchIndex() {
  const catalog = useSelector(selectCatalog);
  const [index, setIndex] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    if (catalog) {
      getSearchIndex(catalog).then(
        builtIndex => isCurrent && setIndex(builtIndex),
      );
    }
    return () => {
      isCurrent = false;
    };
  }, [catalog]);

  return index;
}

/** Returns the documents that match `query`, or null while there is no result to show yet. */
export function useSearchResults(query) {
  const index = useSearchIndex();
  const deferredQuery = useDeferredValue(query.trim());
  return useMemo(
    () =>
      index && deferredQuery ? searchDocuments(index, deferredQuery) : null,
    [index, deferredQuery],
  );
}
