import {useSelector} from 'react-redux';
import {RowGroup} from '../../Components/Common/Card';
import {Section} from '../../Components/Common/Section';
import {DetailHeading} from '../../Components/Detail/DetailHeading';
import {DetailLayout} from '../../Components/Detail/DetailLayout';
import {FactRow} from '../../Components/Detail/FactRow';
import {Gallery} from '../../Components/Detail/Gallery';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {GuideBody} from '../../Components/Guides/GuideBody';
import {useLocale} from '../../Hooks/useLocale';
import {selectGuide} from '../../Reducers/listingSelectors';
import {pickSceneIllustration} from '../../Theme/listingTheme';

/** Route params: `guideId`. */
export function GuideScreen({route}) {
  const {t} = useLocale();
  const guide = useSelector(state => selectGuide(state, route.params.guideId));
  if (!guide) {
    return <NotFoundScreen />;
  }

  return (
    <DetailLayout
      title={guide.title}
      cover={<Gallery illustration={pickSceneIllustration(guide)} />}
      intro={
        <>
          <DetailHeading
            icon="book-outline"
            color="primary"
            categoryLabel={t(`guides.topics.${guide.topic}`)}
            details={t('driver.worksOffline')}
            title={guide.title}
            subtitle={guide.summary}
          />
          <GuideBody guide={guide} />
        </>
      }>
      {guide.sources.length > 0 && (
        <Section title={t('guides.sources')}>
          <RowGroup>
            {guide.sources.map(source => (
              <FactRow
                key={source.url}
                icon="document-text-outline"
                title={source.title}
                source={source}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </DetailLayout>
  );
}
