const {expect, test} = require('./support/fixtures');
const {fetchOwnRecords} = require('./support/members');
const {
  chooseStopAction,
  getDayTabs,
  getStopNames,
  getStopTimes,
  openTripForm,
  pickDate,
  planTrip,
  submitTripForm,
} = require('./support/trips');

test('dragging a stop reorders the day', async ({app, page}) => {
  await planTrip(app);
  const [first, second, ...rest] = await getStopNames(app).allTextContents();
  const handles = page.getByTestId('drag-handle');
  await handles.nth(1).hover();
  const source = await handles.nth(1).boundingBox();
  const firstHandle = handles.first();
  const target = await firstHandle.boundingBox();

  await page.mouse.down();
  await page.mouse.move(source.x + 22, target.y - 20, {steps: 30});
  // The other stop makes room on a later animation frame, and only while the drag lasts.
  await expect
    .poll(async () => (await firstHandle.boundingBox()).y)
    .toBeGreaterThan(target.y + target.height);
  await page.mouse.up();

  await expect(getStopNames(app)).toHaveText([second, first, ...rest]);
});

test('undo restores a removed stop and its times', async ({app}) => {
  await planTrip(app);
  const names = await getStopNames(app).allTextContents();
  const times = await getStopTimes(app).allTextContents();
  await chooseStopAction(app, names[0], 'Remove');
  await expect(getStopNames(app)).toHaveText(names.slice(1));

  await app.press('Undo');

  await expect(getStopNames(app)).toHaveText(names);
  await expect(getStopTimes(app)).toHaveText(times);
});

test('place added offline has an estimated leg, and reaches the server later', async ({
  app,
}) => {
  await planTrip(app);
  await app.updateDevice({isAirplaneMode: true});
  await app.openTab('Explore');
  await app.openPlace('Sarasin Bridge');
  await app.press('Add to a trip');
  await app.getCard('Day 1').click();
  await app.press('Back');
  await app.openTab('Plan');
  await expect(app.getText(/· estimate$/).first()).toBeVisible();

  await app.updateDevice({isAirplaneMode: false});

  await expect
    .poll(async () => JSON.stringify(await fetchOwnRecords(app, 'itineraries')))
    .toContain('sarasin-bridge');
});

test('shortening a moved trip removes stops only after confirmation', async ({
  app,
}) => {
  await planTrip(app);
  const names = await getStopNames(app).allTextContents();
  await app.press('Trip options');
  await app.getCard('Rename or change dates').click();
  await pickDate(app, 'Start', '01/03/2027');
  await pickDate(app, 'End', '02/03/2027');

  await app.press('Save');
  await expect(app.getHeading(/^Remove \d+ stops\?$/)).toBeVisible();
  await app.press('Shorten the trip');

  await expect(getDayTabs(app)).toHaveText(['Mon 1', 'Tue 2']);
  await expect(getStopNames(app)).toHaveText(names);
});

test('shared text lists the stops with their times', async ({app}) => {
  await planTrip(app);
  const name = await getStopNames(app).first().textContent();
  const time = await getStopTimes(app).first().textContent();

  await app.press('Trip options');
  await app.getCard('Share as text').click();

  expect((await app.getLastHandoff()).value).toContain(`${time} ${name}`);
});

test('Explore shows the next stop during the trip', async ({app}) => {
  await planTrip(app);
  const name = await getStopNames(app).first().textContent();
  await app.openTab('Explore');

  await app.setTime('2027-01-13T07:00');

  await expect(app.getHeading('Your next stop')).toBeVisible();
  await expect(app.getCard(name)).toBeVisible();
});

test('deleted trip leaves the list and the server', async ({app}) => {
  await planTrip(app);

  await app.press('Trip options');
  await app.getCard('Delete trip').click();
  await app.press('Delete');

  await expect(app.getHeading('Plan your first trip')).toBeVisible();
  await expect.poll(() => fetchOwnRecords(app, 'itineraries')).toEqual([]);
});

for (const timezoneId of ['Etc/GMT+8', 'Etc/GMT-13']) {
  test.describe(`phone in ${timezoneId}`, () => {
    test.use({timezoneId});

    test('trip from 2027-12-03 starts on 3 December', async ({app}) => {
      await app.launchLoaded({time: '2027-12-02T10:00'});
      await openTripForm(app);

      await submitTripForm(app);

      await expect(getDayTabs(app).first()).toHaveText('Fri 3');
      expect((await fetchOwnRecords(app, 'itineraries'))[0].startDate).toBe(
        '2027-12-03',
      );
    });
  });
}

test('10/10/2570 picked in Thai is sent as 2027-10-10 and still shown as 2570', async ({
  app,
  page,
}) => {
  await app.launchLoaded({time: '2027-01-12T10:00'});
  await app.signIn();
  await app.openFromMore('Language');
  await page.getByRole('radio', {name: /ไทย/}).click();
  await app.openTab('แผนเที่ยว');
  await app.press('3 วันแรก');

  await pickDate(app, 'เริ่ม ·', '10/10/2570', 'เสร็จ');
  await app.press('จัดแผน 3 วันให้ฉัน');

  await expect(app.getText('10–12 ต.ค. 2570').first()).toBeVisible();
  await expect
    .poll(async () => (await fetchOwnRecords(app, 'itineraries'))[0]?.startDate)
    .toBe('2027-10-10');
});
