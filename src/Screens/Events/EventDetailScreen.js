import {useState} from 'react';
import {useSelector} from 'react-redux';
import {MeetupRow} from '../../Components/Chats/MeetupRow';
import {ActionBar} from '../../Components/Common/ActionBar';
import {Notice} from '../../Components/Common/Notice';
import {Text} from '../../Components/Common/Text';
import {DetailActions} from '../../Components/Detail/DetailActions';
import {DetailHeading} from '../../Components/Detail/DetailHeading';
import {DetailLayout} from '../../Components/Detail/DetailLayout';
import {Gallery} from '../../Components/Detail/Gallery';
import {KeyFacts} from '../../Components/Detail/KeyFacts';
import {NotFoundScreen} from '../../Components/Detail/NotFoundScreen';
import {AlcoholBanNotice} from '../../Components/Events/AlcoholBanNotice';
import {EventFacts} from '../../Components/Events/EventFacts';
import {VenueSection} from '../../Components/Listings/VenueSection';
import {DirectionsSheet} from '../../Components/Map/DirectionsSheet';
import {useAreaName} from '../../Hooks/useAreaName';
import {useLocale} from '../../Hooks/useLocale';
import {useVenuePhotos} from '../../Hooks/useVenuePhotos';
import {selectEvent} from '../../Reducers/listingSelectors';
import {selectLocalTime} from '../../Reducers/regionSelectors';
import {listOccurrences} from '../../Services/events';
import {
  buildEventShareText,
  getVenueName,
  listEventKeyFacts,
} from '../../Services/eventText';
import {EVENT_THEMES, pickEventIllustration} from '../../Theme/listingTheme';

const PIN_STYLE = {icon: 'mdi:calendar-star', color: 'event'};

/** Route params: `eventId`, and `firstDay` of the occurrence to show instead of the next one. */
export function EventDetailScreen({route: {params}}) {
  const locale = useLocale();
  const {t} = locale;
  const [isDirectionsVisible, setIsDirectionsVisible] = useState(false);
  const now = useSelector(selectLocalTime);
  const event = useSelector(state => selectEvent(state, params.eventId));
  const areaName = useAreaName(event?.venue?.areaId);
  const photos = useVenuePhotos(event?.venue);
  if (!event) {
    return <NotFoundScreen />;
  }

  const occurrences = listOccurrences(event, now);
  const occurrence =
    occurrences.find(({firstDay}) => firstDay === params.firstDay) ??
    occurrences[0];
  const hasPosition = event.venue?.lat !== undefined;
  const illustration = pickEventIllustration(event);
  const directionsAction = {
    label: t('places.directions'),
    icon: 'navigate-outline',
    onPress: () => setIsDirectionsVisible(true),
  };

  return (
    <DetailLayout
      title={event.title}
      cover={<Gallery photos={photos} illustration={illustration} />}
      actions={
        <DetailActions
          targetType="event"
          targetId={event.id}
          name={event.title}
          photo={photos?.[0]}
          illustration={illustration}
          shareMessage={buildEventShareText(event, occurrence, locale)}
        />
      }
      intro={
        <>
          <DetailHeading
            icon={EVENT_THEMES[event.category].icon}
            color="event"
            categoryLabel={t(`events.categories.${event.category}`)}
            details={areaName}
            title={event.title}
            subtitle={getVenueName(event, locale)}
          />
          {occurrence ? (
            <KeyFacts facts={listEventKeyFacts(occurrence, now, locale)} />
          ) : (
            <Notice icon="calendar-outline" title={t('events.endedNotice')} />
          )}
          {occurrence &&
            (event.category === 'party' || event.hasAlcoholBan) && (
              <AlcoholBanNotice
                firstDay={occurrence.firstDay}
                lastDay={occurrence.lastDay}
              />
            )}
          <Text>{event.details}</Text>
          <MeetupRow eventId={event.id} />
        </>
      }
      actionBar={hasPosition && <ActionBar primaryAction={directionsAction} />}>
      {hasPosition && (
        <>
          <VenueSection venue={event.venue} {...PIN_STYLE} />
          <DirectionsSheet
            isVisible={isDirectionsVisible}
            destination={{...event.venue, ...PIN_STYLE}}
            onClose={() => setIsDirectionsVisible(false)}
          />
        </>
      )}
      <EventFacts event={event} />
    </DetailLayout>
  );
}
