import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {useEffect, useLayoutEffect, useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider, useSelector} from 'react-redux';
import {SignInProvider} from './src/Components/Account/SignInProvider';
import {ErrorBoundary} from './src/Components/Common/ErrorBoundary';
import {ThemeProvider} from './src/Components/Common/ThemeProvider';
import {Toast} from './src/Components/Common/Toast';
import {AdaptersContext} from './src/Context/AdaptersContext';
import {createI18n} from './src/Localization/i18n';
import {RootNavigator} from './src/Navigators/RootNavigator';
import {selectIsStarted} from './src/Reducers/deviceSlice';
import {selectLanguage} from './src/Reducers/settingsSlice';
import {createStore} from './src/store';

/** Renders nothing, under the launch screen, until the stored state has loaded. */
function Interface() {
  const isStarted = useSelector(selectIsStarted);
  const language = useSelector(selectLanguage);
  const [i18n] = useState(createI18n);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  if (!isStarted) {
    return null;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ErrorBoundary>
          <BottomSheetModalProvider>
            <SignInProvider>
              <RootNavigator />
            </SignInProvider>
          </BottomSheetModalProvider>
        </ErrorBoundary>
        <Toast />
      </ThemeProvider>
    </I18nextProvider>
  );
}

/** `adapters` holds every device capability; src/Adapters/index.js lists them. */
export function App({adapters}) {
  const [{store, start}] = useState(() => createStore(adapters));
  useEffect(start, [start]);

  return (
    <AdaptersContext value={adapters}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <Interface />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </AdaptersContext>
  );
}
