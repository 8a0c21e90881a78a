import {useState} from 'react';
import uuid from 'react-native-uuid';

import {useAdapters} from './useAdapters';

/** Returns the `{id, createdAt}` of `record`, or those of a new record, for the life of a form. */
export function useRecordIdentity(record) {
  const {clock} = useAdapters();
  const [identity] = useState(() => ({
    id: record?.id ?? uuid.v4(),
    createdAt: record?.createdAt ?? new Date(clock.getNowMs()).toISOString(),
  }));
  return identity;
}
