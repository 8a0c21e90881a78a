import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectGuides} from '../../Reducers/listingSelectors';
import {NoListings} from '../Listings/NoListings';
import {TopicList} from '../Listings/TopicList';
import {GuideRow} from './GuideRow';

export function GuideList() {
  const {t} = useLocale();

  return (
    <TopicList
      listings={useSelector(selectGuides)}
      getTopicLabel={topic => t(`guides.topics.${topic}`)}
      renderItem={({item}) => <GuideRow guide={item} />}
      ListEmptyComponent={
        <NoListings
          title={t('guides.emptyTitle')}
          scene="old_town"
          icon="book-outline"
        />
      }
    />
  );
}
