import { expect, expectText, test } from './support/fixtures';

test('previews an edit, and Cancel discards it', async ({ app, page }) => {
  await app.openSchedule();
  await app.openTab('Hours');
  await app.setTime('Shift start', { Hour: '10', Minute: '35' });
  await expectText(page.getByTestId('hours-preview'), 'In Lisbon that’s Mon 15:35–22:00');
  await app.pressButtons('Cancel');
  await app.openTab('Hours');
  await expect(app.getButton('Shift start 09:00')).toBeVisible();
});

test('keeps a draft across tabs without reverting a place change', async ({ app, page }) => {
  await app.openSchedule();
  await app.openTab('Hours');
  await app.setTime('Shift end', { Hour: '16' });
  await app.openTab('Today');
  await app.openCurrentPlacePicker();
  await app.chooseFirstResult('Berlin');
  await app.openTab('Hours, unsaved changes');
  await expect(page.getByText('Unsaved changes')).toBeVisible();
  await app.pressButtons('Save');
  await expect(app.getButton(/^You are in, Berlin/)).toBeVisible();
  await expectText(page.getByTestId('shift-card'), '15:00–22:00');
});

test('edits in 12-hour time', async ({ app, page }) => {
  await app.openSchedule();
  await app.openTab('Hours');
  await page.getByRole('switch', { name: '24-hour time' }).click();
  await app.setTime('Shift start', { Hour: '12', 'AM or PM': 'PM' });
  await app.setTime('Shift end', { Hour: '7' });
  await app.pressButtons('Save');
  await expectText(page.getByTestId('shift-card'), '5:00 PM–midnight Mon 12:00 PM–7:00 PM');
});

test('names each missing field of the first run', async ({ app, page }) => {
  await app.open();
  await app.pressButtons(/Work hours/, 'Save');
  await expect(page.getByRole('alert')).toHaveText([
    'Choose at least one workday.',
    'Set a start time.',
  ]);
});

test('fits awake hours to a night shift, and offers the default after a move', async ({
  app,
  page,
}) => {
  await app.openSchedule({ currentQuery: 'Bali', now: '2027-01-12T07:00Z' });
  const hint = app.getButton(/^7 h of this shift is outside your awake hours/);
  await hint.click();
  await app.pressButtons('Use 15:00–06:00', 'Save');
  await expectText(page.getByTestId('free-window'), '15:00–22:00');
  await expect(hint).toHaveCount(0);

  await app.openCurrentPlacePicker();
  await app.chooseFirstResult('Berlin');
  await app.openTab('Hours');
  await app.pressButtons('Back to 08:00–23:00', 'Save');
  await expectText(page.getByTestId('free-window'), '08:00–15:00');
});
