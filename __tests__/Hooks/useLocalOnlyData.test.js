import {configureStore} from '@reduxjs/toolkit';
import {renderHook} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Provider} from 'react-redux';
import {useLocalOnlyData} from '../../src/Hooks/useLocalOnlyData';
import {createI18n} from '../../src/Localization/i18n';
import {addImportedRoute} from '../../src/Reducers/importedRoutesSlice';
import {startRecording} from '../../src/Reducers/recordingSlice';
import {rootReducer} from '../../src/Reducers/rootReducer';

function getLabelsAfter(...actions) {
  const store = configureStore({reducer: rootReducer});
  const i18n = createI18n('en');
  actions.forEach(action => store.dispatch(action));
  const wrapper = ({children}) => (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </Provider>
  );
  return renderHook(useLocalOnlyData, {wrapper}).result.current;
}

test('nothing is listed when the server has every record', () => {
  expect(getLabelsAfter()).toEqual([]);
});

test('imported routes are listed with their count', () => {
  const labels = getLabelsAfter(
    addImportedRoute({id: 'ridge'}),
    addImportedRoute({id: 'lake'}),
  );

  expect(labels).toEqual(['2 imported routes']);
});

test('recording in progress is listed', () => {
  const labels = getLabelsAfter(
    startRecording({id: 'ride', activity: 'run', trailId: null, nowMs: 0}),
  );

  expect(labels).toEqual(['A recording or ride that isn’t backed up']);
});
