import {useLocale} from '../../Hooks/useLocale';
import {describeFailure} from '../../Services/formatting';
import {Notice} from '../Common/Notice';

/** Says why the server refused a record that is still on the phone. */
export function RefusalNotice({failure}) {
  const locale = useLocale();

  return failure ? (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      title={locale.t('budget.notBackedUp')}
      message={describeFailure(failure, locale)}
    />
  ) : null;
}
