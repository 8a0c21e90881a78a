import {createSelector} from '@reduxjs/toolkit';

import {deriveTrail} from '../Services/Tracks/trails';
import {selectCatalog} from './catalogSlice';

export const selectTrails = createSelector(
  state => selectCatalog(state)?.trails,
  (trails = []) => trails.map(deriveTrail),
);

export const selectTrail = (state, trailId) =>
  selectTrails(state).find(trail => trail.id === trailId);

export const selectWithdrawnTrail = (state, trailId) =>
  selectCatalog(state)?.withdrawnTrails?.find(trail => trail.id === trailId);
