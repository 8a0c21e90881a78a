import {useDispatch} from 'react-redux';
import {showToast} from '../Reducers/toastSlice';
import {useAdapters} from './useAdapters';

/** Opens links and the share sheet, and tells the user when no app takes the request. */
export function useHandoff() {
  const dispatch = useDispatch();
  const {linking, share} = useAdapters();
  const reportFailure = () => dispatch(showToast({textKey: 'errors.noApp'}));

  return {
    openUrl: url => linking.openUrl(url).catch(reportFailure),
    shareFile: file => share.shareFile(file).catch(reportFailure),
    shareText: text => share.shareText(text).catch(reportFailure),
  };
}
