import {pickPlaceIllustrations} from '../../Theme/illustrations';
import {PlaceCard} from '../Cards/PlaceCard';
import {Carousel} from '../Common/Carousel';
import {Section} from '../Common/Section';

const MAX_CARD_COUNT = 8;

/** A section of place cards, hidden when there are none. Other props go to Section. */
export function PlaceCarousel({places, origin, ...sectionProps}) {
  const visiblePlaces = places.slice(0, MAX_CARD_COUNT);
  const illustrations = pickPlaceIllustrations(visiblePlaces);
  if (places.length === 0) {
    return null;
  }

  return (
    <Section isFullBleed {...sectionProps}>
      <Carousel>
        {visiblePlaces.map((place, index) => (
          <PlaceCard
            key={place.id}
            place={place}
            illustration={illustrations[index]}
            origin={origin}
          />
        ))}
      </Carousel>
    </Section>
  );
}
