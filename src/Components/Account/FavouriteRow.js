import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {
  selectPlace,
  selectWithdrawnPlacesById,
} from '../../Reducers/placeSelectors';
import {getDisplayName} from '../../Services/names';
import {PlaceRow} from '../Cards/PlaceRow';
import {RowCard} from '../Cards/RowCard';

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

const ROWS_BY_TARGET_TYPE = {place: FavouritePlace};

export function FavouriteRow({favourite: {targetType, targetId}}) {
  // A newer version of the app on another phone can save a type that this one does not know.
  const Row = ROWS_BY_TARGET_TYPE[targetType] ?? UnlistedFavourite;

  return <Row target={{targetType, targetId}} />;
}
