import {act, screen} from '@testing-library/react-native';
import {KeyboardAvoidingView, StatusBar} from 'react-native';
import {parseAppLink} from '../../src/Navigators/appLinks';
import {
  selectThemeSetting,
  setThemeSetting,
} from '../../src/Reducers/appearanceSlice';
import {selectLanguage, selectRegionId} from '../../src/Reducers/settingsSlice';
import {DARK_COLORS} from '../../src/Theme/colors';
import {buildCatalog} from '../support/builders';
import {
  createPhone,
  launchStore,
  storeState,
  waitUntilPersisted,
} from '../support/phone';
import {renderApp} from '../support/renderApp';
import {buildTrail} from '../support/tracks';

const PLACE_LINK = 'longtail://places/kata-beach';
const EVENT = {
  id: 'market',
  title: 'Night market',
  category: 'market',
  dayCount: 1,
  dates: ['2027-01-15'],
};

const findHeading = name => screen.findByRole('heading', {name});
const findButton = name => screen.findByRole('button', {name});
const openLink = (phone, incomingUrl) =>
  act(async () => phone.device.update({incomingUrl}));

afterEach(() => jest.restoreAllMocks());

describe('theme', () => {
  test('stored dark setting applies to the app and to the system’s views', async () => {
    const phone = createPhone({incomingUrl: PLACE_LINK});
    await storeState(phone, {appearance: {themeSetting: 'dark'}});

    await renderApp(phone);

    expect(await findHeading('Kata Beach')).toHaveStyle({
      color: DARK_COLORS.textPrimary,
    });
    expect(phone.device.getState().colorScheme).toBe('dark');
  });

  test('setting survives a restart', async () => {
    const phone = createPhone();
    const app = await launchStore(phone);
    app.dispatch(setThemeSetting('dark'));
    await waitUntilPersisted(phone, 'dark');
    app.stop();

    const restartedApp = await launchStore(phone);

    expect(restartedApp.select(selectThemeSetting)).toBe('dark');
  });

  test('state stored without a theme keeps its settings and follows the system', async () => {
    const phone = createPhone();
    await storeState(phone, {settings: {language: 'th', regionId: 'krabi'}});

    const {select} = await launchStore(phone);

    expect(
      [selectLanguage, selectRegionId, selectThemeSetting].map(selector =>
        select(selector),
      ),
    ).toEqual(['th', 'krabi', 'system']);
  });
});

describe('links', () => {
  test.each([
    'longtail://places/kata-beach/',
    'longtail://places/kata-beach?from=mail#top',
    'Longtail://Places/kata-beach',
  ])('%s names the place', url => {
    expect(parseAppLink(url).params).toEqual({placeId: 'kata-beach'});
  });

  test.each([
    'longtail://',
    'longtail://places/',
    'longtail://hotels/kata',
    'longtail://constructor/kata',
    'longtail://places/a/b',
    'longtail://places/%E0%A4%A',
    'longtail://chats/..',
    'https://places/kata',
  ])('%s has no route', url => {
    expect(parseAppLink(url)).toBeNull();
  });

  test.each([
    [PLACE_LINK, 'Kata Beach'],
    ['longtail://trails/kata-hill', 'Kata hill'],
    ['longtail://events/market', 'Night market'],
  ])('%s waits for the first catalog, then opens', async (url, title) => {
    const catalog = buildCatalog({trails: [buildTrail()], events: [EVENT]});
    const phone = createPhone({catalog, isAirplaneMode: true});
    await renderApp(phone);
    await openLink(phone, url);
    await findHeading('Opening your link');

    await act(async () => phone.device.update({isAirplaneMode: false}));

    expect(await findHeading(title)).toBeVisible();
  });

  test('going back from the link that launched the app leads to the tabs', async () => {
    const phone = createPhone({incomingUrl: PLACE_LINK});
    const user = await renderApp(phone);
    await findHeading('Kata Beach');

    await user.press(await findButton('Back'));

    expect(await screen.findByRole('tab', {name: 'Explore'})).toBeVisible();
  });

  test('unknown id says that it is not in the guide', async () => {
    await renderApp(createPhone({incomingUrl: 'longtail://places/atlantis'}));

    expect(await findHeading('This has left the guide')).toBeVisible();
  });

  test('malformed link shows a message', async () => {
    await renderApp(createPhone({incomingUrl: 'longtail://places'}));

    expect(await screen.findByText(/can’t open that link/)).toBeVisible();
  });
});

test('status bar turns dark over the light map', async () => {
  const user = await renderApp(createPhone());

  await user.press(screen.getByRole('tab', {name: 'Map'}));

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe(
    'dark-content',
  );
});

test('error in the first render is not left under the launch screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest
    .spyOn(KeyboardAvoidingView.prototype, 'render')
    .mockImplementation(() => {
      throw new Error('Screen failed to render');
    });
  const phone = createPhone();

  await renderApp(phone);

  expect(await findHeading('We hit a snag')).toBeVisible();
  expect(phone.device.getState().isSplashVisible).toBe(false);
});

test('after a link’s screen fails to render, trying again returns to the tabs', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = createPhone({incomingUrl: PLACE_LINK});
  phone.adapters.MapView = () => {
    throw new Error('MapView failed to render');
  };
  const user = await renderApp(phone);
  await findHeading('We hit a snag');

  await user.press(await findButton('Try again'));

  expect(await screen.findByRole('tab', {name: 'Explore'})).toBeVisible();
});
