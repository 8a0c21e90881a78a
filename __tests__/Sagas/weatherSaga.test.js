import {
  selectWeather,
  selectWeatherArea,
  selectWeatherFailure,
} from '../../src/Reducers/weatherSlice';
import {MS_PER_HOUR} from '../../src/Services/weather';
import {buildArea, buildCatalog} from '../support/builders';
import {createPhone, launchStore, waitUntil} from '../support/phone';

const PATONG = buildArea({id: 'patong', lat: 7.896, lng: 98.296});

async function launchInKata() {
  const phone = createPhone({
    catalog: buildCatalog({areas: [PATONG, buildArea()]}),
  });
  phone.server.intercept = request => {
    const [, resource, areaId] = request.path.split('/');
    return resource === 'areas' ? {status: 200, data: {areaId}} : undefined;
  };
  const app = await launchStore(phone);
  await waitUntil(() => expect(app.select(selectWeather)?.areaId).toBe('kata'));
  return {app, phone};
}

test('weather follows the phone to another area', async () => {
  const {app, phone} = await launchInKata();

  phone.device.update({position: PATONG});

  await waitUntil(() =>
    expect(app.select(selectWeather).areaId).toBe('patong'),
  );
});

test('moving without a signal keeps the last area’s weather and name', async () => {
  const {app, phone} = await launchInKata();

  phone.device.update({isAirplaneMode: true, position: PATONG});

  await waitUntil(() => expect(app.select(selectWeatherFailure)).toBeTruthy());
  expect(app.select(selectWeatherArea).id).toBe('kata');
});

test('weather is fetched again as time passes', async () => {
  const {app, phone} = await launchInKata();
  const firstWeather = app.select(selectWeather);

  phone.device.update({
    clockOffsetMs: phone.device.getState().clockOffsetMs + MS_PER_HOUR,
  });

  await waitUntil(() =>
    expect(app.select(selectWeather)).not.toBe(firstWeather),
  );
});
