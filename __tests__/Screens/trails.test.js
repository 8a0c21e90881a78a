import {act, fireEvent, screen} from '@testing-library/react-native';

import {buildCatalog} from '../support/builders';
import {createPhone} from '../support/phone';
import {buildPosition, moveTo, walkNorth} from '../support/recording';
import {renderApp} from '../support/renderApp';
import {buildTrail} from '../support/tracks';

async function openTrail(deviceState) {
  const phone = createPhone({
    catalog: buildCatalog({trails: [buildTrail()]}),
    position: buildPosition(0, 0),
    ...deviceState,
  });
  const user = await renderApp(phone);
  const press = async name =>
    user.press(await screen.findByRole('button', {name}));
  await press('Trails');
  await press(/^Kata hill/);
  return {phone, press};
}

async function startNavigation(deviceState) {
  const {phone, press} = await openTrail(deviceState);
  await press('Navigate');
  await screen.findByText('Turn right');
  return {phone, press};
}

test('trail gives the latest start before sunset, and says that it was planned from the map', async () => {
  await openTrail();

  expect(
    await screen.findByText('Start by 18:00 to finish in daylight'),
  ).toBeVisible();
  expect(screen.getByText(/surface is unknown/)).toBeVisible();
});

test('with location denied, navigation is disabled and the settings are offered', async () => {
  const {phone, press} = await openTrail({permissions: {location: 'blocked'}});

  await press('Settings');

  expect(screen.getByRole('button', {name: 'Navigate'})).toBeDisabled();
  expect(phone.device.getState().lastHandoff.type).toBe('settings');
});

test('navigation shows the next turn and the one after', async () => {
  const {phone} = await startNavigation();

  await act(async () => walkNorth(phone, 0, 380));

  expect(screen.getByText('120 m')).toBeVisible();
  expect(screen.getByText('Then finish in 500 m')).toBeVisible();
});

test('leaving the trail replaces the turns with a warning and vibrates once', async () => {
  const {phone} = await startNavigation();

  await act(async () =>
    [60, 80, 100, 120, 140].forEach(westM => moveTo(phone, -westM, 0)),
  );

  expect(screen.getByText('Head east to rejoin it')).toBeVisible();
  expect(screen.queryByText('Turn right')).toBeNull();
  expect(phone.device.getState().vibrationCount).toBe(1);
});

test('without a pack or a signal, navigation warns and still guides', async () => {
  const {phone} = await startNavigation();

  await act(async () => phone.device.update({isAirplaneMode: true}));

  expect(
    screen.getByText('Download this trail’s map to navigate offline'),
  ).toBeVisible();
  expect(screen.getByText('Turn right')).toBeVisible();
});

test('warning about the missing map can be dismissed', async () => {
  const {phone, press} = await startNavigation();
  await act(async () => phone.device.update({isAirplaneMode: true}));

  await press('Got it');

  expect(screen.queryByText(/^Download this trail’s map/)).toBeNull();
});

test('arrival after sunset is warned about', async () => {
  await startNavigation({dateTime: '2027-01-13T18:15'});

  expect(screen.getByText('You’ll arrive after sunset')).toBeVisible();
});

test('screen stays awake only while navigating', async () => {
  const {phone, press} = await startNavigation();
  expect(phone.device.getState().isKeptAwake).toBe(true);

  await press('End');

  expect(phone.device.getState().isKeptAwake).toBe(false);
});

test('reversed trail is guided from its other end', async () => {
  const {press} = await openTrail({position: buildPosition(500, 500)});

  fireEvent(
    await screen.findByLabelText('Reverse the route'),
    'valueChange',
    true,
  );
  await press('Navigate');

  expect(await screen.findByText('Turn left')).toBeVisible();
});
