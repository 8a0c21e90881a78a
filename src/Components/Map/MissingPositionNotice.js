import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectLocationPermission,
  selectPosition,
} from '../../Reducers/deviceSlice';
import {Notice} from '../Common/Notice';
import {LocationPrompt} from '../Sections/LocationPrompt';

/** Says why there is no position in the region. `message` names the consequence. */
export function MissingPositionNotice({message, style}) {
  const {t} = useLocale();
  const permission = useSelector(selectLocationPermission);
  const position = useSelector(selectPosition);

  if (permission !== 'granted') {
    return <LocationPrompt message={message} style={style} />;
  }
  return (
    <Notice
      tone="info"
      icon="navigate-outline"
      title={t(position ? 'location.farAway' : 'location.searching')}
      message={message}
      style={style}
    />
  );
}
