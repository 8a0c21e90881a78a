import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/Adapters';

const adapters = createNativeAdapters();

function PhoneApp() {
  return <App adapters={adapters} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
