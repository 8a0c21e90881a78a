import {fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {WebView as LibraryWebView} from 'react-native-webview';
import {createDevice} from '../../../dev/fakes/device';
import {MemoryMapView} from '../../../dev/fakes/MemoryMapView';
import {createFakeWebView} from '../../../dev/fakes/webView';
import {BrowserDatePicker} from '../../../dev/preview/BrowserDatePicker';
import {DatePicker} from '../../../src/Adapters/DatePicker';
import {MapView} from '../../../src/Adapters/MapView';
import {WebView} from '../../../src/Adapters/WebView';
import {parseIsoDate} from '../../../src/Services/localTime';
import {createWebViewMock} from '../libraries/views';

jest.mock('@dr.pogodin/react-native-fs', () => ({}));
jest.mock('react-native-date-picker', () => 'DatePicker');
jest.mock('react-native-maps', () => require('../libraries/views').MAPS_MOCK);
jest.mock('react-native-webview', () => ({WebView: jest.fn()}));
jest.mock('react-native-zip-archive', () => ({}));

const DATE_SETTERS = {Day: 'setDate', Minute: 'setMinutes'};

const FAKE_VIEWS = {
  MapView: MemoryMapView,
  DatePicker: BrowserDatePicker,
  createWebView: createFakeWebView,
  turnWheel: (label, value) =>
    screen
      .UNSAFE_getByProps({'aria-label': label})
      .props.onChange({target: {value}}),
};

const NATIVE_VIEWS = {
  MapView,
  DatePicker,
  createWebView(device) {
    LibraryWebView.mockImplementation(createWebViewMock(device));
    return WebView;
  },
  turnWheel(label, value) {
    const {date, onDateChange} = screen.UNSAFE_getByType('DatePicker').props;
    const newDate = new Date(date);
    newDate[DATE_SETTERS[label]](value);
    onDateChange(newDate);
  },
};

describe.each([
  ['fake', FAKE_VIEWS],
  ['native', NATIVE_VIEWS],
])('%s', (name, views) => {
  function renderMap(props) {
    render(
      <views.MapView
        initialBounds={[98, 7, 99, 9]}
        tiles={{urlTemplate: '/{z}/{x}/{y}.png'}}
        markers={[]}
        lines={[]}
        {...props}
      />,
    );
  }

  test('MapView reports the bounds that it was fitted to', () => {
    const ref = createRef();
    const onBoundsChange = jest.fn();
    renderMap({ref, onBoundsChange});

    ref.current.fitBounds([98.25, 7.5, 98.5, 8]);

    expect(onBoundsChange).toHaveBeenCalledWith([98.25, 7.5, 98.5, 8]);
  });

  test('MapView makes a marker pressable by its label', () => {
    const onPress = jest.fn();
    const marker = {id: 'pin', lat: 7.8, lng: 98.3, width: 48, height: 58};
    renderMap({
      markers: [{...marker, label: 'Kata', content: <Text>1</Text>, onPress}],
    });

    fireEvent.press(screen.getByLabelText('Kata'));

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['loaded', ['load']],
    ['failed', ['error']],
    ['loading', []],
  ])('WebView whose page is %s reports %j', (webViewStatus, expectedEvents) => {
    const Page = views.createWebView(createDevice({webViewStatus}));
    const events = [];

    render(
      <Page
        url="https://video.example"
        onLoad={() => events.push('load')}
        onError={() => events.push('error')}
      />,
    );

    expect(events).toEqual(expectedEvents);
  });

  test('DatePicker gives the picked date as a day number', () => {
    const onChange = jest.fn();
    render(
      <views.DatePicker
        mode="date"
        value={parseIsoDate('2027-12-03')}
        language="en"
        onChange={onChange}
      />,
    );

    views.turnWheel('Day', 25);

    expect(onChange).toHaveBeenCalledWith(parseIsoDate('2027-12-25'));
  });

  test('DatePicker gives the picked time as minutes of the day', () => {
    const onChange = jest.fn();
    render(
      <views.DatePicker
        mode="time"
        value={19 * 60}
        language="en"
        onChange={onChange}
      />,
    );

    views.turnWheel('Minute', 35);

    expect(onChange).toHaveBeenCalledWith(19 * 60 + 35);
  });
});
