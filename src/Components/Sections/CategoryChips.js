import {useNavigation} from '@react-navigation/native';
import {useCategories} from '../../Hooks/useCategories';
import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {Chip} from '../Common/Chip';

/** One chip per category, each opening its list. Place them in a ChipRow or ChipGroup. */
export function CategoryChips() {
  const {t} = useLocale();
  const navigation = useNavigation();

  return useCategories().map(category => (
    <Chip
      key={category}
      label={t(`categoryPlural.${category}`)}
      icon={CATEGORY_THEMES[category].icon}
      iconColor={CATEGORY_THEMES[category].color}
      onPress={() =>
        navigation.navigate(ROUTES.PLACE_LIST, {
          filters: {categories: [category]},
        })
      }
    />
  ));
}
