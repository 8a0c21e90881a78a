import {useEffect, useMemo, useState} from 'react';

import {getPhraseIndex, searchPhrases} from '../Services/Language/phraseSearch';

/** Returns the phrases that match `query`, or null while the index is being built. */
export function usePhraseSearch(phrasebook, query) {
  const [index, setIndex] = useState(null);

  useEffect(() => {
    getPhraseIndex(phrasebook).then(setIndex);
  }, [phrasebook]);

  return useMemo(() => index && searchPhrases(index, query), [index, query]);
}
