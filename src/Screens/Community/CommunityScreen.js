import {RowCardsSkeleton} from '../../Components/Cards/RowCard';
import {MessagesButton} from '../../Components/Chats/MessagesButton';
import {CatalogGate} from '../../Components/Common/CatalogGate';
import {Screen} from '../../Components/Common/Screen';
import {ScreenHeader} from '../../Components/Common/ScreenHeader';
import {SegmentedControl} from '../../Components/Common/SegmentedControl';
import {GuideList} from '../../Components/Guides/GuideList';
import {QuestionFeed} from '../../Components/Questions/QuestionFeed';
import {VideoList} from '../../Components/Videos/VideoList';
import {useLocale} from '../../Hooks/useLocale';

const LISTS_BY_SECTION = {
  questions: QuestionFeed,
  guides: GuideList,
  videos: VideoList,
};

/** Route params: `section`, a key of LISTS_BY_SECTION. */
export function CommunityScreen({navigation, route}) {
  const {t} = useLocale();
  const section = route.params?.section ?? 'questions';
  const List = LISTS_BY_SECTION[section];

  return (
    <Screen>
      <ScreenHeader
        title={t('community.title')}
        leading={null}
        trailing={<MessagesButton />}>
        <SegmentedControl
          variant="header"
          options={Object.keys(LISTS_BY_SECTION).map(value => ({
            value,
            label: t(`${value}.title`),
          }))}
          value={section}
          onChange={value => navigation.setParams({section: value})}
        />
      </ScreenHeader>
      <CatalogGate skeleton={<RowCardsSkeleton />}>
        <List />
      </CatalogGate>
    </Screen>
  );
}
