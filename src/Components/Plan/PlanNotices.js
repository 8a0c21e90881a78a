import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {useSaveItinerary} from '../../Hooks/useSaveItinerary';
import {useStopName} from '../../Hooks/useStopName';
import {selectTripContents} from '../../Reducers/planSelectors';
import {FailureNotice} from '../Common/FailureNotice';
import {Notice} from '../Common/Notice';

function OmissionNotice({placeId, cause, onDismiss}) {
  const {t} = useLocale();
  const name = useStopName({placeId});

  return (
    <Notice
      icon="heart-dislike-outline"
      title={t('plan.omissions.title', {name})}
      message={t(`plan.omissions.${cause}`)}
      action={{label: t('plan.omissions.dismiss'), onPress: onDismiss}}
    />
  );
}

/** A write that the server refused, and the required places that the plan lacks. */
export function PlanNotices({itinerary}) {
  const {t} = useLocale();
  const saveEdit = useSaveItinerary();
  const {places} = useSelector(state => selectTripContents(state, itinerary));
  const omissions = Object.entries(itinerary.omissionCauses).filter(
    ([placeId]) => !places.some(place => place.id === placeId),
  );

  function dismissOmission(dismissedId) {
    const remaining = omissions.filter(([placeId]) => placeId !== dismissedId);
    saveEdit({...itinerary, omissionCauses: Object.fromEntries(remaining)});
  }

  return (
    <>
      <FailureNotice
        title={t('plan.rejected')}
        failure={itinerary.failure}
        action={{
          label: t('common.retry'),
          onPress: () => saveEdit(itinerary),
        }}
      />
      {omissions.map(([placeId, cause]) => (
        <OmissionNotice
          key={placeId}
          placeId={placeId}
          cause={cause}
          onDismiss={() => dismissOmission(placeId)}
        />
      ))}
    </>
  );
}
