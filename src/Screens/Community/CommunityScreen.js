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

const SECTIONS = {
  questions: {titleKey: 'questions.title', List: QuestionFeed},
  guides: {titleKey: 'guides.title', List: GuideList},
  videos: {titleKey: 'videos.title', List: VideoList},
};

/** Route params: `section`, a key of SECTIONS. */
export function CommunityScreen({navigation, route}) {
  const {t} = useLocale();
  const section = route.params?.section ?? 'questions';
  const {List} = SECTIONS[section];

  return (
    <Screen>
      <ScreenHeader
        title={t('community.title')}
        leading={null}
        trailing={<MessagesButton />}>
        <SegmentedControl
          variant="header"
          options={Object.keys(SECTIONS).map(value => ({
            value,
            label: t(SECTIONS[value].titleKey),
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
