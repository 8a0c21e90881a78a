import {act, screen} from '@testing-library/react-native';
import {buildCatalog, buildDailyHours, buildPlace} from '../support/builders';
import {createPhone} from '../support/phone';
import {renderApp} from '../support/renderApp';

const CAFE = buildPlace({
  id: 'roastery',
  name: 'The Roastery',
  kind: 'eat',
  category: 'cafe',
  phone: '+66 76 123 456',
  bestTimes: ['morning'],
  hours: buildDailyHours([9, 17]),
});

async function openCafe(
  phone = createPhone({catalog: buildCatalog({places: [CAFE]})}),
) {
  const user = await renderApp(phone);
  await user.press(await screen.findByText(CAFE.name));
  return {phone, user};
}

test('first launch without a signal offers a retry', async () => {
  await renderApp(createPhone({isAirplaneMode: true}));

  expect(
    await screen.findByRole('button', {name: 'Try again'}),
  ).toBeOnTheScreen();
});

test('call dials the place’s number', async () => {
  const {phone, user} = await openCafe();

  await user.press(screen.getByText('Call'));

  expect(phone.device.getState().lastHandoff).toEqual({
    type: 'link',
    value: 'tel:+6676123456',
  });
});

test('link that no app opens shows a message', async () => {
  const phone = createPhone({catalog: buildCatalog({places: [CAFE]})});
  phone.adapters.linking.openUrl = () =>
    Promise.reject(new Error('No activity found'));
  const {user} = await openCafe(phone);

  await user.press(screen.getByText('Call'));

  expect(
    await screen.findByText('No app on this phone can open that.'),
  ).toBeOnTheScreen();
});

test('driver card without a Thai name shows the area in Thai and the phone number', async () => {
  const {user} = await openCafe();

  await user.press(screen.getByRole('button', {name: 'Show to driver'}));

  expect(screen.getByText('กะตะ จังหวัดภูเก็ต')).toBeOnTheScreen();
  expect(screen.getByText('โทร +66 76 123 456')).toBeOnTheScreen();
});

test('driver card says the destination in Thai', async () => {
  const {phone, user} = await openCafe();
  await user.press(screen.getByRole('button', {name: 'Show to driver'}));

  await user.press(await screen.findByRole('button', {name: 'Say it in Thai'}));

  expect(phone.device.getState().utterances).toEqual([
    {language: 'th', text: expect.stringContaining('The Roastery กะตะ')},
  ]);
});

test('losing the signal lists what is ready on the phone', async () => {
  const phone = createPhone({catalog: buildCatalog({places: [CAFE]})});
  await renderApp(phone);
  await screen.findByText(CAFE.name);

  act(() => phone.device.update({isAirplaneMode: true}));

  expect(
    await screen.findByRole('button', {name: /^Places and guides/}),
  ).toBeOnTheScreen();
});

test('undo restores the cleared recent searches', async () => {
  const user = await renderApp(createPhone());
  await user.press(
    await screen.findByRole('button', {name: /^Search beaches/}),
  );
  await user.type(screen.getByRole('searchbox'), 'noodles', {
    submitEditing: true,
  });
  await user.press(screen.getByRole('button', {name: 'Clear search'}));
  await user.press(
    screen.getByRole('button', {name: 'Clear: Recent searches'}),
  );

  await user.press(screen.getByRole('button', {name: 'Undo'}));

  expect(screen.getByRole('button', {name: 'noodles'})).toBeOnTheScreen();
});
