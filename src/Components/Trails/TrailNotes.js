import {useLocale} from '../../Hooks/useLocale';
import {RowGroup} from '../Common/Card';
import {Section} from '../Common/Section';
import {Text} from '../Common/Text';
import {FactRow} from '../Detail/FactRow';

export function TrailNotes({trail}) {
  const {t} = useLocale();

  return (
    <Section title={t('trails.beforeYouGo')}>
      <RowGroup>
        <FactRow
          icon="enter-outline"
          title={t('trails.access')}
          subtitle={trail.access}
        />
        <FactRow
          icon="warning-outline"
          title={t('trails.hazards')}
          subtitle={trail.hazards}
        />
        {trail.isPlannedFromMap && (
          <FactRow
            icon="map-outline"
            title={t('trails.planned.title')}
            subtitle={t('trails.planned.detail')}
          />
        )}
      </RowGroup>
      {trail.isPlannedFromMap && (
        <Text variant="caption" color="textSecondary">
          {t('trails.planned.credit')}
        </Text>
      )}
    </Section>
  );
}
