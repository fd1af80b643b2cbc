import { expect, expectText, test } from './support/fixtures';

const JUNE_MONDAY = '2027-06-14T08:00Z';

test('1: a fresh install opens Welcome with nothing prefilled', async ({ app, page }) => {
  await app.open();
  await expect(app.getButton('Finish')).toBeDisabled();
  await expectText(app.getButton(/Work base/), 'Where your hours are set');
  await expectText(app.getButton(/Where you are now/), 'Choose a place');
  await app.pressButtons(/Work hours/);
  await expect(app.getButton(/Set time$/)).toHaveCount(2);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(7);
});

test('2: an 8-tap setup converts New York hours to Berlin', async ({ app, page }) => {
  await page.addInitScript(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  await app.open({ now: JUNE_MONDAY });
  await app.completeSetup('New York', 'Berlin');
  await app.pressButtons('Finish');
  await expectText(page.getByTestId('shift-card'), 'Today, Mon 14 Jun', '15:00–23:00');
  await expect(page.getByText(/[+−]\d day/)).toHaveCount(0);
  expect(await page.evaluate(() => window.tapCount)).toBe(8);
});

test('3: a Monday shift in Los Angeles is "+1 day" in Tokyo', async ({ app }) => {
  const places = { baseQuery: 'Los Angeles', currentQuery: 'Tokyo' };
  await app.openSchedule({ ...places, shiftHours: '17:00-01:00', now: JUNE_MONDAY });
  await app.openTab('Week');
  await expectText(app.getWeekRow(0), 'Sunday Day off Today, Mon 14 Jun 15 h free');
  await expectText(app.getWeekRow(1), 'Monday 17:00–01:00 Tue 15 Jun +1 day 09:00–17:00 7 h free');
});

test('4: a Sydney shift is "−1 day" in London', async ({ app }) => {
  const places = { baseQuery: 'Sydney', currentQuery: 'London' };
  await app.openSchedule({ ...places, shiftHours: '08:00-16:00', now: JUNE_MONDAY });
  await app.openTab('Week');
  await expectText(app.getWeekRow(0), 'Monday’s shift runs until 07:00');
  await expectText(app.getWeekRow(1), 'Wednesday 08:00–16:00 Tue 15 Jun −1 day 23:00–07:00');
});

test('5: Today lists a single free window', async ({ app, page }) => {
  await app.openSchedule({ currentQuery: 'Berlin', now: '2027-06-14T05:00Z' });
  await expect(page.getByTestId('free-window')).toHaveText(['08:00–15:00 7 h'], {
    useInnerText: true,
  });
});

test('6: equal start and end give an error and save nothing', async ({ app, page }) => {
  await app.openSchedule();
  await app.openTab('Hours');
  await app.setTime('Shift end', { Hour: '09' });
  await app.pressButtons('Save');
  await expect(page.getByRole('alert')).toHaveText('Start and end can’t be the same time.');
  await app.openTab('Today');
  await expectText(page.getByTestId('shift-card'), 'Mon 09:00–17:00 in New York');
});

test('7: a denied permission offers the approximate location and search', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await app.open();
  await app.pressButtons(/Where you are now/, /Use my location/);
  await expectText(page.getByRole('alert'), 'Location permission');
  await expect(app.getButton('Use approximate location')).toBeVisible();
  await app.pressButtons('Search instead');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('8: offline, search is disabled and recents are selectable', async ({
  app,
  page,
  context,
}) => {
  await app.openSchedule();
  await page.getByTestId('shift-card').waitFor();
  await context.setOffline(true);
  await app.openCurrentPlacePicker();
  await expectText(page.getByRole('alert'), 'Search needs a connection');
  await expect(page.getByRole('searchbox')).toBeDisabled();
  await app.getPlaceRows('recent').filter({ hasText: 'New York' }).click();
  await expect(page.getByText('Same time zone')).toBeVisible();
});

test('9: the schedule survives a relaunch', async ({ app, page }) => {
  await app.open({ now: JUNE_MONDAY });
  await app.completeSetup('New York', 'Lisbon');
  await app.pressButtons('Finish');
  await page.getByTestId('shift-card').waitFor();
  await page.reload();
  await expectText(page.getByTestId('clock-basePlace'), 'New York');
  await expectText(page.getByTestId('clock-currentPlace'), 'Lisbon');
  await expectText(page.getByTestId('shift-card'), '14:00–22:00 Mon 09:00–17:00 in New York');
});

test('10: "Delete all data" returns to Welcome with no recents and no draft', async ({
  app,
  page,
}) => {
  await app.open();
  await app.completeSetup('New York', 'Lisbon');
  await app.pressButtons('Finish');
  await app.openTab('Hours');
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await app.openTab('Today');
  await app.pressButtons('Settings', 'Delete all data', 'Delete');

  await expect(app.getButton('Finish')).toBeDisabled();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['farshift.installMarker']);
  await app.pressButtons(/Work base/);
  await expect(page.getByText('Type your team’s city')).toBeVisible();
  await expect(app.getPlaceRows('recent')).toHaveCount(0);
  await app.pressButtons('Cancel', /Work hours/);
  await expect(page.getByRole('checkbox', { checked: false })).toHaveCount(7);
});

test('11: a start in the spring-forward gap moves to 03:00 with a note', async ({ app, page }) => {
  const hours = { shiftHours: '02:30-10:00', workdays: '0123456' };
  await app.openSchedule({ currentQuery: 'Berlin', ...hours, now: '2027-03-14T05:00Z' });
  await app.openDay(0);
  await expectText(
    page.getByTestId('timeline'),
    'Work 08:00–15:00 7 h · Sun 03:00–10:00 in New York',
  );
  await expect(
    page.getByText('so your shift starts at 03:00').filter({ visible: true }),
  ).toHaveText(/^Clocks go forward 1 h in New York\. 02:30 doesn’t exist/);
});
