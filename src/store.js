import {configureStore} from '@reduxjs/toolkit';
import {persistReducer, persistStore} from 'redux-persist';
import createSagaMiddleware from 'redux-saga';
import {PERSISTED_SLICE_NAMES, rootReducer} from './Reducers/rootReducer';
import {showToast} from './Reducers/toastSlice';
import {runRootSaga} from './Sagas/rootSaga';

/** A change to a persisted slice's shape raises this and adds a redux-persist migration. */
const STATE_FORMAT_VERSION = 1;

/** Returns the store, and `start`, which loads stored state, runs the sagas and returns `stop`. */
export function createStore(adapters) {
  const sagaMiddleware = createSagaMiddleware({context: {adapters}});
  const persistConfig = {
    key: 'state',
    version: STATE_FORMAT_VERSION,
    storage: adapters.keyValueStorage,
    whitelist: PERSISTED_SLICE_NAMES,
    // After a timeout, redux-persist would overwrite the stored state with the initial one.
    timeout: 0,
    writeFailHandler: () =>
      store.dispatch(showToast({textKey: 'errors.storage'})),
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    // The default middleware's checks would traverse the whole catalog on each action.
    middleware: () => [sagaMiddleware],
  });

  function start() {
    const rootTask = sagaMiddleware.run(runRootSaga);
    persistStore(store);
    return () => rootTask.cancel();
  }

  return {store, start};
}
