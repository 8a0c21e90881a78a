import {createSlice} from '@reduxjs/toolkit';
import {refreshContent} from './deviceSlice';
import {clearMemberState} from './sessionSlice';

const initialState = {bySource: {}};

export const imagesSlice = createSlice({
  name: 'images',
  initialState,
  reducers: {
    requestImage(state, {payload: source}) {
      state.bySource[source] = {status: 'loading'};
    },
    receiveImage(state, {payload: {source, uri}}) {
      state.bySource[source] = {status: 'ready', uri};
    },
    failImage(state, {payload: source}) {
      state.bySource[source] = {status: 'failed'};
    },
  },
  extraReducers: builder =>
    builder
      .addCase(clearMemberState, () => initialState)
      // Without an entry, a visible image is requested again.
      .addCase(refreshContent, state => {
        const entries = Object.entries(state.bySource);
        state.bySource = Object.fromEntries(
          entries.filter(([, image]) => image.status !== 'failed'),
        );
      }),
  selectors: {selectImage: (state, source) => state.bySource[source]},
});

export const {failImage, receiveImage, requestImage} = imagesSlice.actions;
export const {selectImage} = imagesSlice.selectors;
