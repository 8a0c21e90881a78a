import {useNavigation} from '@react-navigation/native';
import {useCategories} from '../../Hooks/useCategories';
import {useLocale} from '../../Hooks/useLocale';
import {ROUTES} from '../../Services/routeNames';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';
import {Chip} from '../Common/Chip';

const TRAILS_CHIP_INDEX = 3;

/** One chip per category and one for trails, each opening its list. Place them in a ChipRow or ChipGroup. */
export function CategoryChips() {
  const {t} = useLocale();
  const navigation = useNavigation();

  const chips = useCategories().map(category => (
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
  const trailsChip = (
    <Chip
      key="trails"
      label={t('trails.title')}
      icon="mdi:hiking"
      iconColor="trail"
      onPress={() => navigation.navigate(ROUTES.TRAILS)}
    />
  );

  return [
    ...chips.slice(0, TRAILS_CHIP_INDEX),
    trailsChip,
    ...chips.slice(TRAILS_CHIP_INDEX),
  ];
}
