import {useEffect, useRef, useState} from 'react';
import {useSelector} from 'react-redux';
import {Text} from '../../Components/Common/Text';
import {MapScreenLayout} from '../../Components/Map/MapScreenLayout';
import {buildPinMarker} from '../../Components/Map/markers';
import {DayMapControls, DayMapStop} from '../../Components/Plan/DayMapPanel';
import {DaySelector} from '../../Components/Plan/DaySelector';
import {ItineraryGate} from '../../Components/Plan/ItineraryGate';
import {useLocale} from '../../Hooks/useLocale';
import {useTimeline} from '../../Hooks/useTimeline';
import {selectAreas, selectRegion} from '../../Reducers/regionSelectors';
import {getBoundsOfPoints, getOverviewBounds} from '../../Services/Map/bounds';
import {getDisplayName} from '../../Services/names';
import {CATEGORY_THEMES} from '../../Theme/categoryTheme';

// Leaves room for the back button above and the panel's rounded edge below.
const MAP_PADDING = {top: 0.4, right: 0.12, bottom: 0.25, left: 0.12};

/** A leg whose road is not known is a dashed straight line; a boat crossing has none. */
function listLines(entries) {
  return entries
    .filter(({leg}) => leg && leg.mode !== 'boat')
    .map(({stop, leg}) => ({
      id: `${stop.id}:${leg.line ? 'road' : 'estimate'}`,
      points: leg.line ?? [leg.origin, leg.destination],
      isDashed: !leg.line,
      width: 4,
    }));
}

function DayMap({itinerary, initialDayIndex}) {
  const {t, language} = useLocale();
  const mapRef = useRef(null);
  const region = useSelector(selectRegion);
  const areas = useSelector(selectAreas);
  const [selection, setSelection] = useState({
    dayIndex: initialDayIndex,
    index: 0,
  });
  const dayIndex = Math.min(selection.dayIndex, itinerary.days.length - 1);
  const {entries} = useTimeline(itinerary, dayIndex);
  const visits = entries.filter(entry => entry.place);
  const selected = visits[selection.index] ?? visits[0];
  const stay = areas.find(area => area.id === itinerary.stayAreaId);
  const points = [...visits.map(entry => entry.place), stay].filter(Boolean);
  const [west, south, east, north] =
    visits.length > 0
      ? getBoundsOfPoints(points, MAP_PADDING)
      : getOverviewBounds(region, areas);
  const selectVisit = index =>
    setSelection({dayIndex, index: (index + visits.length) % visits.length});

  useEffect(() => {
    mapRef.current?.fitBounds([west, south, east, north]);
  }, [west, south, east, north]);

  const markers = visits.map((entry, index) => {
    const {stop, place} = entry;
    const number = entries.indexOf(entry) + 1;
    const pin = {
      id: stop.id,
      lat: place.lat,
      lng: place.lng,
      name: `${number}. ${getDisplayName(place, language)}`,
      text: String(number),
      color: CATEGORY_THEMES[place.category].color,
    };
    return buildPinMarker(pin, {
      isSelected: entry === selected,
      onPress: () => selectVisit(index),
    });
  });
  if (stay) {
    const {icon, color} = CATEGORY_THEMES.hotel;
    markers.push(
      buildPinMarker({...stay, name: t('plan.form.stay'), icon, color}),
    );
  }

  return (
    <MapScreenLayout
      focusPoint={selected?.place ?? region}
      mapProps={{
        ref: mapRef,
        label: t('map.labels.day', {day: dayIndex + 1}),
        initialBounds: [west, south, east, north],
        onLayout: () => mapRef.current.fitBounds([west, south, east, north]),
        markers,
        lines: listLines(entries),
      }}
      footer={
        selected && (
          <DayMapControls
            place={selected.place}
            onStep={step => selectVisit(visits.indexOf(selected) + step)}
          />
        )
      }>
      {itinerary.days.length > 1 && (
        <DaySelector
          itinerary={itinerary}
          dayIndex={dayIndex}
          onChange={newDayIndex =>
            setSelection({dayIndex: newDayIndex, index: 0})
          }
        />
      )}
      {selected ? (
        <DayMapStop entry={selected} number={entries.indexOf(selected) + 1} />
      ) : (
        <Text color="textSecondary" align="center">
          {t('plan.emptyDayTitle')}
        </Text>
      )}
    </MapScreenLayout>
  );
}

/** Route params: `itineraryId` and `dayIndex`. */
export function DayMapScreen({route: {params}}) {
  return (
    <ItineraryGate
      itineraryId={params.itineraryId}
      isUsable={({status}) => status === 'ready'}>
      {itinerary => (
        <DayMap itinerary={itinerary} initialDayIndex={params.dayIndex} />
      )}
    </ItineraryGate>
  );
}
