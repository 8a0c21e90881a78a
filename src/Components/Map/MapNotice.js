import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {Notice} from '../Common/Notice';

/** A Notice that shares the screen with a map. It drops its `message` where that would hide the map. */
export function MapNotice({message, ...props}) {
  return <Notice message={useIsNarrowScreen() ? null : message} {...props} />;
}
