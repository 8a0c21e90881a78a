import Config from 'react-native-config';
import {getLocales} from 'react-native-localize';
import {appearance} from './appearance';
import {appState} from './appState';
import {clock} from './clock';
import {DatePicker} from './DatePicker';
import {documentPicker} from './documentPicker';
import {fileSystem} from './fileSystem';
import {foregroundService} from './foregroundService';
import {imagePicker} from './imagePicker';
import {keepAwake} from './keepAwake';
import {keyValueStorage} from './keyValueStorage';
import {linking} from './linking';
import {location} from './location';
import {MapView} from './MapView';
import {network} from './network';
import {permissions} from './permissions';
import {push} from './push';
import {secureStorage} from './secureStorage';
import {share} from './share';
import {sound} from './sound';
import {speech} from './speech';
import {splashScreen} from './splashScreen';
import {vibration} from './vibration';
import {WebView} from './WebView';

export function createNativeAdapters() {
  if (!Config.API_URL) {
    throw new Error('API_URL is missing from .env.debug or .env.release');
  }
  return {
    apiUrl: Config.API_URL,
    httpAdapter: 'xhr',
    deviceLanguages: getLocales().map(locale => locale.languageCode),
    appearance,
    appState,
    clock,
    DatePicker,
    documentPicker,
    fileSystem,
    foregroundService,
    imagePicker,
    keepAwake,
    keyValueStorage,
    linking,
    location,
    MapView,
    network,
    permissions,
    push,
    secureStorage,
    share,
    sound,
    speech,
    splashScreen,
    vibration,
    WebView,
  };
}
