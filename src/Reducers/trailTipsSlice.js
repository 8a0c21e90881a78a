import {createSlice} from '@reduxjs/toolkit';

const NOT_LOADED = {
  tips: null,
  nextCursor: null,
  isLoading: false,
  failure: null,
};

function updateList(state, trailId, changes) {
  state.byTrailId[trailId] = {
    ...NOT_LOADED,
    ...state.byTrailId[trailId],
    ...changes,
  };
}

/** Everyone's tips. Persisted, because they matter most on the trail, where there is no signal. */
export const trailTipsSlice = createSlice({
  name: 'trailTips',
  initialState: {byTrailId: {}},
  reducers: {
    /** Payload: `{trailId, cursor?}`. Without a cursor, the first page replaces the list. */
    requestTips(state, {payload: {trailId}}) {
      updateList(state, trailId, {isLoading: true, failure: null});
    },
    receiveTips(state, {payload: {trailId, cursor, page}}) {
      const earlierTips = cursor ? state.byTrailId[trailId].tips : [];
      updateList(state, trailId, {
        tips: [...earlierTips, ...page.items],
        nextCursor: page.nextCursor,
        isLoading: false,
      });
    },
    failTips(state, {payload: {trailId, failure}}) {
      updateList(state, trailId, {isLoading: false, failure});
    },
  },
  selectors: {
    selectTipList: (state, trailId) => state.byTrailId[trailId] ?? NOT_LOADED,
  },
});

export const {failTips, receiveTips, requestTips} = trailTipsSlice.actions;
export const {selectTipList} = trailTipsSlice.selectors;
