import {createSlice} from '@reduxjs/toolkit';

/** Routes from GPX files, newest first. They stay on this phone, with their points in files. */
export const importedRoutesSlice = createSlice({
  name: 'importedRoutes',
  initialState: {routes: []},
  reducers: {
    /** Payload: `{id, name, distanceM, elevationGainM}`. */
    addImportedRoute(state, {payload: route}) {
      state.routes.unshift(route);
    },
    removeImportedRoute(state, {payload: routeId}) {
      state.routes = state.routes.filter(route => route.id !== routeId);
    },
  },
  selectors: {
    selectImportedRoutes: state => state.routes,
    selectImportedRoute: (state, routeId) =>
      state.routes.find(route => route.id === routeId),
  },
});

export const {addImportedRoute, removeImportedRoute} =
  importedRoutesSlice.actions;
export const {selectImportedRoute, selectImportedRoutes} =
  importedRoutesSlice.selectors;
