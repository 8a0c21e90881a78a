import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectFeaturedDayPasses} from '../../Reducers/listingSelectors';
import {ROUTES} from '../../Services/routeNames';
import {Carousel} from '../Common/Carousel';
import {Section} from '../Common/Section';
import {DayPassCard} from '../DayPasses/DayPassCard';

const MAX_CARD_COUNT = 6;

export function DayPassCarousel() {
  const {t} = useLocale();
  const navigation = useNavigation();
  const dayPasses = useSelector(selectFeaturedDayPasses);
  if (dayPasses.length === 0) {
    return null;
  }

  return (
    <Section
      isFullBleed
      title={t('dayPasses.title')}
      actionLabel={t('common.seeAll')}
      onAction={() => navigation.navigate(ROUTES.DAY_PASSES)}>
      <Carousel>
        {dayPasses.slice(0, MAX_CARD_COUNT).map(dayPass => (
          <DayPassCard key={dayPass.id} dayPass={dayPass} />
        ))}
      </Carousel>
    </Section>
  );
}
