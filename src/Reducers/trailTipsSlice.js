import {createSlice} from '@reduxjs/toolkit';
import {UNLOADED_LIST, applyPage, failLoading, startLoading} from './pagedList';

/** Everyone's tips. Persisted, because they matter most on the trail, where there is no signal. */
export const trailTipsSlice = createSlice({
  name: 'trailTips',
  initialState: {byTrailId: {}},
  reducers: {
    /** Payload: `{trailId, cursor?}`. */
    requestTips({byTrailId}, {payload: {trailId}}) {
      byTrailId[trailId] = startLoading(byTrailId[trailId] ?? UNLOADED_LIST);
    },
    receiveTips({byTrailId}, {payload: {trailId, cursor, page}}) {
      byTrailId[trailId] = applyPage(byTrailId[trailId], page, cursor);
    },
    failTips({byTrailId}, {payload: {trailId, failure}}) {
      byTrailId[trailId] = failLoading(byTrailId[trailId], failure);
    },
  },
  selectors: {
    selectTipList: (state, trailId) =>
      state.byTrailId[trailId] ?? UNLOADED_LIST,
  },
});

export const {failTips, receiveTips, requestTips} = trailTipsSlice.actions;
export const {selectTipList} = trailTipsSlice.selectors;
