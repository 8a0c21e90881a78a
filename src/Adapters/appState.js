import {AppState} from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)` on each change. Returns the unsubscribe function. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', status =>
      listener(status !== 'background'),
    );
    return () => subscription.remove();
  },
};
