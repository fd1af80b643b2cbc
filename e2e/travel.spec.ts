import { expect, expectText, test } from './support/fixtures';

test('warns of a moved shift, opens its day and marks it in Week', async ({ app, page }) => {
  await app.openSchedule();
  await app.pressButtons(
    'From Mon 15 Mar you start at 13:00, 1 h earlier. New York’s clocks go forward on Sun 14 Mar.',
  );
  await expect(page.getByRole('heading', { name: 'Mon 15 March' })).toBeVisible();
  await expectText(page.getByTestId('timeline'), 'Work 13:00–21:00');

  await app.pressButtons('Back to Today');
  await app.openTab('Week');
  await expectText(app.getWeekRow(4), 'Fri 12 Mar 14:00–22:00');
  await expectText(app.getWeekRow(6), 'Clock change');
  await app.pressButtons('Next week');
  await expectText(app.getWeekRow(0), 'Mon 15 Mar 13:00–21:00 7 h free Starts 1 h earlier');
  await app.pressButtons('Next week', 'Next week');
  await expectText(app.getWeekRow(0), 'Mon 29 Mar 14:00–22:00 7 h free Starts 1 h later');
});

test('shows no warning when both zones change together', async ({ app, page }) => {
  await app.openSchedule({ baseQuery: 'Berlin', now: '2027-03-22T07:00Z' });
  await expectText(page.getByTestId('shift-card'), '08:00–16:00');
  await expect(page.getByText('you start at')).toHaveCount(0);
});

test.describe('with the phone in Asia/Bangkok', () => {
  test.use({ timezoneId: 'Asia/Bangkok' });

  test('switches place in one tap, offline', async ({ app, page, context }) => {
    await app.openSchedule();
    const notice = page.getByText('Your phone is on Bangkok time. Times here are for Lisbon.');
    await expect(notice).toBeVisible();
    await context.setOffline(true);
    await app.pressButtons('Switch to Bangkok');
    await expectText(page.getByTestId('shift-card'), '21:00–05:00');
    await expect(notice).toHaveCount(0);
  });

  test('dismisses the offer until the next launch', async ({ app, page }) => {
    await app.openSchedule();
    await app.pressButtons('Dismiss');
    await expect(app.getButton('Switch to Bangkok')).toHaveCount(0);
    await expectText(page.getByTestId('clock-currentPlace'), 'Lisbon');
    await page.reload();
    await expect(app.getButton('Switch to Bangkok')).toBeVisible();
  });
});

test('pages a year forward and returns in one tap', async ({ app, page }) => {
  await app.openSchedule();
  await app.openTab('Week');
  await expect(app.getButton('Previous week')).toBeDisabled();
  await app.pressButtons(...Array(52).fill('Next week'));
  await expect(page.getByRole('heading', { name: '6–12 Mar' })).toBeVisible();
  await expect(page.getByText('2028')).toBeVisible();
  await expect(app.getButton('Next week')).toBeDisabled();
  await app.pressButtons('Back to today');
  await expectText(app.getWeekRow(0), 'Today, Mon 8 Mar');
});

test('steps between days with base time beside local time', async ({ app, page }) => {
  await app.openSchedule();
  await app.openDay(5);
  await app.pressButtons('Next day');
  await expect(page.getByText('Clocks go forward 1 h in New York.')).toBeVisible();
  await expectText(
    page.getByTestId('timeline'),
    '00:00 Sat 19:00 03:00 22:00 06:00 Sun 01:00 09:00 05:00',
  );
  await app.pressButtons('Previous day', 'Previous day');
  await expectText(page.getByTestId('day-summary'), 'Fri 12 Mar 14:00–22:00');
});

test('says which night a shift starts', async ({ app, page }) => {
  await app.openSchedule({
    baseQuery: 'London',
    currentQuery: 'San Francisco',
    now: '2027-06-13T19:00Z',
  });
  await expectText(page.getByTestId('shift-card'), 'Mon 01:00 (Sunday night)');
  await expectText(page.getByTestId('free-time-card'), 'Work starts tonight at 01:00');
});

test('lists a window left from the previous date', async ({ app, page }) => {
  await app.openSchedule({
    currentQuery: 'Bali',
    awakeHours: '14:00-07:00',
    now: '2027-06-14T18:00Z',
  });
  await expectText(page.getByTestId('shift-card'), 'Started yesterday · ends in 3 h');
  await expect(page.getByTestId('free-window')).toHaveText(
    ['05:00–07:00, left from Monday 2 h', '14:00–21:00 7 h', 'Wed 05:00–07:00 2 h'],
    { useInnerText: true },
  );
});
