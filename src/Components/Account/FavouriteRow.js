import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectDayPass,
  selectEvent,
  selectWithdrawnDayPass,
  selectWithdrawnEvent,
} from '../../Reducers/listingSelectors';
import {
  selectPlace,
  selectWithdrawnPlacesById,
} from '../../Reducers/placeSelectors';
import {selectTrail, selectWithdrawnTrail} from '../../Reducers/trailSelectors';
import {getDisplayName} from '../../Services/names';
import {PlaceRow} from '../Cards/PlaceRow';
import {RowCard} from '../Cards/RowCard';
import {DayPassRow} from '../DayPasses/DayPassCard';
import {EventRow} from '../Events/EventRow';
import {TrailRow} from '../Trails/TrailRow';

/** A favourite whose record is not in the catalog. It stays until the member removes it. */
function UnlistedFavourite({target, name}) {
  const {t} = useLocale();

  return (
    <RowCard
      title={name ?? t('favourites.unknownName')}
      details={t(name ? 'withdrawn.title' : 'favourites.notInGuide')}
      illustration={{scene: 'island', palette: 'dusk'}}
      target={target}
    />
  );
}

function FavouritePlace({target}) {
  const {language} = useLocale();
  const place = useSelector(state => selectPlace(state, target.targetId));
  const withdrawnPlace = useSelector(selectWithdrawnPlacesById).get(
    target.targetId,
  );

  return place ? (
    <PlaceRow place={place} />
  ) : (
    <UnlistedFavourite
      target={target}
      name={withdrawnPlace && getDisplayName(withdrawnPlace, language)}
    />
  );
}

function FavouriteTrail({target}) {
  const trail = useSelector(state => selectTrail(state, target.targetId));
  const withdrawn = useSelector(state =>
    selectWithdrawnTrail(state, target.targetId),
  );
  return trail ? (
    <TrailRow trail={trail} />
  ) : (
    <UnlistedFavourite target={target} name={withdrawn?.title} />
  );
}

function FavouriteEvent({target}) {
  const event = useSelector(state => selectEvent(state, target.targetId));
  const withdrawn = useSelector(state =>
    selectWithdrawnEvent(state, target.targetId),
  );

  return event ? (
    <EventRow event={event} />
  ) : (
    <UnlistedFavourite target={target} name={withdrawn?.title} />
  );
}

function FavouriteDayPass({target}) {
  const dayPass = useSelector(state => selectDayPass(state, target.targetId));
  const withdrawn = useSelector(state =>
    selectWithdrawnDayPass(state, target.targetId),
  );

  return dayPass ? (
    <DayPassRow dayPass={dayPass} />
  ) : (
    <UnlistedFavourite target={target} name={withdrawn?.title} />
  );
}

const ROWS_BY_TARGET_TYPE = {
  place: FavouritePlace,
  trail: FavouriteTrail,
  event: FavouriteEvent,
  daypass: FavouriteDayPass,
};

export function FavouriteRow({favourite: {targetType, targetId}}) {
  // A newer version of the app on another phone can save a type that this one does not know.
  const Row = ROWS_BY_TARGET_TYPE[targetType] ?? UnlistedFavourite;

  return <Row target={{targetType, targetId}} />;
}
