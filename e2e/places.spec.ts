import { expect, expectText, test } from './support/fixtures';

test('compares destinations by the next shift, and bases by the time now', async ({
  app,
  page,
}) => {
  await app.openSchedule();
  await app.openCurrentPlacePicker();
  await app.typeQuery('  SYDNEY ');
  await expectText(
    app.getPlaceRows('results').first(),
    'Sydney +1 day 01:00–09:00',
    'New South Wales, Australia UTC+11',
  );
  await expect(page.getByText('Your Mon 8 Mar shift')).toHaveCount(2);
  await app.pressButtons('Cancel', /^Work base/);
  await expectText(app.getPlaceRows('recent').first(), 'Lisbon 09:4');
});

test('limits a paste to 100 characters and reports no result', async ({ app, page }) => {
  await app.openSchedule();
  await app.openCurrentPlacePicker();
  await page.keyboard.insertText('(.*🌴'.repeat(2000));
  await expect(page.getByText('No places found')).toBeVisible();
  expect(await page.getByRole('searchbox').inputValue()).toHaveLength(100);
});

test.describe('with browser geolocation', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 18.78834, longitude: 98.98531 },
  });

  test('moves to the position, stores it rounded and calls no other origin', async ({
    app,
    page,
    baseURL,
  }) => {
    const origins = new Set();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.open({ now: '2027-03-08T09:42Z' });
    await app.completeSetup('Toronto', 'Lisbon');
    await app.pressButtons('Finish', /^You are in/, /Use my location/);

    await expectText(page.getByTestId('clock-currentPlace'), 'Current location (Asia/Bangkok)');
    await expectText(page.getByTestId('shift-card'), '21:00–05:00 ends Tue (+1)');
    const schedule = JSON.parse(await page.evaluate(() => localStorage['farshift.schedule']));
    expect(schedule.currentPlace).toMatchObject({
      lat: 18.79,
      lon: 98.99,
      countryCode: 'TH',
      source: 'device',
    });

    await app.openDay(1);
    await app.pressButtons('Back to Week');
    await app.openTab('Hours');
    await app.pressButtons('Use 14:00–05:00', 'Save', 'Settings', 'Credits and licences');
    await app.pressButtons('Back to Settings', 'Delete all data', 'Delete');
    await expect(app.getButton('Finish')).toBeVisible();
    expect([...origins]).toEqual([baseURL]);
  });
});

test('asks for the zone near a border', async ({ app, page }) => {
  await app.openSchedule({ deviceLocation: '42.079,-8.481' });
  await app.pressButtons(/^You are in/, /Use my location/);
  const choices = page.getByTestId('zone-choices').getByRole('button');
  await expect(choices).toHaveCount(2);
  await expectText(choices.filter({ hasText: 'Europe/Lisbon' }), '09:4');
  await choices.filter({ hasText: 'Europe/Madrid' }).click();
  await expectText(page.getByTestId('clock-currentPlace'), 'CET · UTC+1');
});

test('refuses a position without a time zone', async ({ app, page }) => {
  await app.openSchedule({ deviceLocation: '95,10' });
  await app.pressButtons(/^You are in/, /Use my location/);
  await expectText(page.getByRole('alert'), 'Could not determine time zone');
});

test('offers search when the approximate location is unavailable', async ({ app, page }) => {
  await app.openSchedule({ deviceLocation: 'error', ipLocation: 'null' });
  await app.pressButtons(/^You are in/, /Use my location/, 'Use approximate location');
  await expectText(page.getByRole('alert'), 'Approximate location is unavailable');
  await expect(app.getButton('Search instead')).toBeVisible();
});

test.describe('with the phone in Asia/Tokyo', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test('keeps the note on Today while an approximate place is in use', async ({ app }) => {
    await app.openSchedule({ deviceLocation: 'denied' });
    await app.pressButtons(
      /^You are in/,
      /Use my location/,
      'Use approximate location',
      'Use Tokyo',
    );
    const note = app.getButton(/Tokyo is an approximate location/);
    await expectText(note, 'based on your phone’s time zone and may be imprecise');
    await note.click();
    await app.chooseFirstResult('Kyoto');
    await expect(app.getButton(/^You are in, Kyoto/)).toBeVisible();
    await expect(note).toHaveCount(0);
  });
});
