import {createSlice, freeze} from '@reduxjs/toolkit';
import {refreshContent} from './deviceSlice';
import {addInstalledPack} from './packsSlice';
import {setRegion} from './settingsSlice';

const initialState = {status: 'idle', graph: null};

/** `status` is idle, loading, ready, missing (the region has no graph) or failed. */
export const walkingGraphSlice = createSlice({
  name: 'walkingGraph',
  initialState,
  reducers: {
    requestWalkingGraph(state) {
      state.status = 'loading';
    },
    // The shallow freeze stops Immer from traversing and freezing the graph's nodes.
    receiveWalkingGraph: (_, {payload: graph}) => ({
      status: 'ready',
      graph: freeze(graph),
    }),
    failWalkingGraph: (_, {payload: status}) => ({status, graph: null}),
  },
  extraReducers: builder =>
    builder
      .addCase(setRegion, () => initialState)
      .addCase(addInstalledPack, (state, {payload: pack}) =>
        pack.kind === 'base' ? initialState : state,
      )
      .addCase(refreshContent, state =>
        state.status === 'failed' ? initialState : state,
      ),
  selectors: {selectWalkingGraph: state => state},
});

export const {failWalkingGraph, receiveWalkingGraph, requestWalkingGraph} =
  walkingGraphSlice.actions;
export const {selectWalkingGraph} = walkingGraphSlice.selectors;
