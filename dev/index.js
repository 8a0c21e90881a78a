/** Preview entry: the counterpart of ../index.js, which hands the app stand-ins. */
import {createRoot} from 'react-dom/client';
import {TextInput} from 'react-native';
import {createBrowserAdapters} from './preview/browserAdapters';
import {createBrowserDevice} from './preview/browserDevice';
import {applyFontScale} from './preview/fontScale';
import {Phone} from './preview/Phone';
import {Workbench} from './preview/Workbench';
import './preview/fonts.css';
import './preview/preview.css';

const MIN_WORKBENCH_WIDTH_PX = 800;

// react-native-web lacks the name that BottomSheetTextInput calls on blur.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

const device = createBrowserDevice();
const adapters = createBrowserAdapters(device);
applyFontScale(device);
// Browser tests control the device and inspect its storage through these globals.
Object.assign(window, {adapters, device});

const isFramed = new URLSearchParams(window.location.search).has('frame');
const hasWorkbench = !isFramed && window.innerWidth >= MIN_WORKBENCH_WIDTH_PX;

createRoot(document.getElementById('root')).render(
  hasWorkbench ? (
    <Workbench device={device} />
  ) : (
    <Phone adapters={adapters} isFramed={isFramed} />
  ),
);
