import {useInstantFormatter} from '../../Hooks/useInstantFormatter';
import {useLocale} from '../../Hooks/useLocale';
import {joinDetails} from '../../Services/formatting';
import {Text} from '../Common/Text';

/** Credits a feed's report and says when it was fetched. */
export function ReportOrigin({report}) {
  const {t} = useLocale();
  const formatTime = useInstantFormatter();

  return (
    <Text variant="caption" color="textSecondary">
      {joinDetails(
        t('weather.updated', {when: formatTime(report.fetchedAt)}),
        report.credit,
      )}
    </Text>
  );
}
