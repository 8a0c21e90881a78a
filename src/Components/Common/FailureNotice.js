import {useLocale} from '../../Hooks/useLocale';
import {describeFailure} from '../../Services/formatting';
import {Notice} from './Notice';

/** Says why a write failed. Renders nothing without a `failure`; other props go to Notice. */
export function FailureNotice({failure, ...noticeProps}) {
  const locale = useLocale();

  return failure ? (
    <Notice
      tone="danger"
      icon="alert-circle-outline"
      message={describeFailure(failure, locale)}
      {...noticeProps}
    />
  ) : null;
}
