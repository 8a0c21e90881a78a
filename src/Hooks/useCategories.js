import {useSelector} from 'react-redux';
import {selectCategorySet} from '../Reducers/placeSelectors';
import {CATEGORY_THEMES} from '../Theme/categoryTheme';

/** Returns the categories that have places, in menu order. */
export function useCategories() {
  const categorySet = useSelector(selectCategorySet);
  return Object.keys(CATEGORY_THEMES).filter(category =>
    categorySet.has(category),
  );
}
