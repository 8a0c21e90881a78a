import {configureStore} from '@reduxjs/toolkit';
import {act, renderHook} from '@testing-library/react-native';
import {Provider} from 'react-redux';

import {useFollowCamera} from '../../src/Hooks/useFollowCamera';
import {rootReducer} from '../../src/Reducers/rootReducer';
import {buildPosition} from '../support/recording';

async function renderCamera() {
  const store = configureStore({reducer: rootReducer});
  const {result, rerender} = await renderHook(({fix}) => useFollowCamera(fix), {
    initialProps: {fix: null},
    wrapper: ({children}) => <Provider store={store}>{children}</Provider>,
  });
  const fitBounds = jest.fn();
  result.current.mapProps.ref.current = {fitBounds};
  const moveNorth = northM => rerender({fix: buildPosition(0, northM)});
  return {result, fitBounds, moveNorth};
}

test('panned map stays where the user left it', async () => {
  const {result, fitBounds, moveNorth} = await renderCamera();
  await act(async () => result.current.mapProps.onPan());

  await moveNorth(50);

  expect(fitBounds).not.toHaveBeenCalled();
});

test('panned map follows the position again on request', async () => {
  const {result, fitBounds, moveNorth} = await renderCamera();
  await act(async () => result.current.mapProps.onPan());
  await act(async () => result.current.follow());

  await moveNorth(50);

  expect(fitBounds).toHaveBeenCalledTimes(1);
});
