import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useIsLargeText} from '../../Hooks/useIsNarrowScreen';
import {useLocale} from '../../Hooks/useLocale';
import {selectAreas} from '../../Reducers/regionSelectors';
import {ROUTES} from '../../Services/routeNames';
import {AreaTiles} from '../Cards/AreaTiles';
import {Carousel} from '../Common/Carousel';
import {Section} from '../Common/Section';

const MAX_TILE_COUNT = 8;

export function AreaCarousel() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const tileWidth = useIsLargeText() ? 168 : 104;
  const areas = useSelector(selectAreas);

  return (
    <Section
      isFullBleed
      title={t('explore.findYourArea')}
      actionLabel={t('explore.allAreas')}
      onAction={() => navigation.navigate(ROUTES.AREAS)}>
      <Carousel>
        <AreaTiles
          areas={areas.slice(0, MAX_TILE_COUNT)}
          tileWidth={tileWidth}
        />
      </Carousel>
    </Section>
  );
}
