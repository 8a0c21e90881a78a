import {useIsNarrowScreen} from '../../Hooks/useIsNarrowScreen';
import {Notice} from '../Common/Notice';
import {LocationPrompt} from '../Sections/LocationPrompt';

/** A Notice that shares the screen with a map. It drops its `message` where that would hide the map. */
export function MapNotice({message, ...props}) {
  return <Notice message={useIsNarrowScreen() ? null : message} {...props} />;
}

/** A LocationPrompt that drops its `message` as MapNotice does. */
export function MapLocationPrompt({message, style}) {
  return (
    <LocationPrompt
      message={useIsNarrowScreen() ? '' : message}
      style={style}
    />
  );
}
