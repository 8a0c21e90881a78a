import {createSelector} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useLocale} from '../../Hooks/useLocale';
import {selectFavourites} from '../../Reducers/favouritesSlice';
import {MAP_LAYERS, buildPin} from './mapLayers';

export const SAVED_LAYER = 'saved';
const LAYER_TYPES = Object.keys(MAP_LAYERS);

const selectRecordLists = createSelector(
  LAYER_TYPES.map(type => MAP_LAYERS[type].selectRecords),
  (...recordLists) => recordLists,
);

/**
 * Returns the pins of `visibleLayers`, with `matchingPlaces` in place of all places. Favourites are
 * returned apart as `savedPins`, because they are drawn without clustering.
 */
export function useMapPins(visibleLayers, matchingPlaces) {
  const {language} = useLocale();
  const recordLists = useSelector(selectRecordLists);
  const favourites = useSelector(state =>
    visibleLayers.includes(SAVED_LAYER) ? selectFavourites(state) : null,
  );

  return useMemo(() => {
    const savedIds = new Set(
      favourites?.map(({targetType, targetId}) => `${targetType}:${targetId}`),
    );
    const pins = [];
    const savedPins = [];
    LAYER_TYPES.forEach((type, index) => {
      const isSaved = record => savedIds.has(`${type}:${record.id}`);
      const records = type === 'place' ? matchingPlaces : recordLists[index];
      const unsavedRecords = visibleLayers.includes(type)
        ? records.filter(record => !isSaved(record))
        : [];
      unsavedRecords.forEach(record =>
        pins.push(buildPin(type, record, language)),
      );
      recordLists[index]
        .filter(isSaved)
        .forEach(record => savedPins.push(buildPin(type, record, language)));
    });
    return {pins, savedPins};
  }, [favourites, language, matchingPlaces, recordLists, visibleLayers]);
}
