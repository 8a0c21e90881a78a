import {useContext} from 'react';
import {AdaptersContext} from '../Context/AdaptersContext';

export function useAdapters() {
  return useContext(AdaptersContext);
}
