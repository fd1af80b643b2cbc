import { expect, expectText, test } from './support/fixtures';

for (const [storageFault, retryCount] of [
  ['corrupt', 0],
  ['unknown-version', 0],
  ['read-error', 1],
]) {
  test(`resets only the schedule after storageFault=${storageFault}`, async ({ app, page }) => {
    await app.openSchedule({ storageFault });
    await expect(page.getByText('Saved schedule could not be read')).toBeVisible();
    await expect(app.getButton('Try again')).toHaveCount(retryCount);
    await app.pressButtons('Reset schedule', 'Reset', /Work base/);
    await expect(app.getPlaceRows('recent')).toHaveCount(2);
  });
}

test('reports a failed save, and keeps the draft and the schedule', async ({ app, page }) => {
  await app.openSchedule({ storageFault: 'write-error' });
  await app.openTab('Hours');
  await app.setTime('Shift end', { Hour: '16' });
  await app.pressButtons('Save');
  await expectText(page.getByRole('alert'), 'Couldn’t save');
  await expect(app.getButton('Shift end 16:00')).toBeVisible();
  await app.pressButtons('Dismiss');
  await app.openTab('Today');
  await expectText(page.getByTestId('shift-card'), '14:00–22:00');
});

test('reports a failed delete', async ({ app, page }) => {
  await app.openSchedule({ storageFault: 'write-error' });
  await app.pressButtons('Settings', 'Delete all data', 'Delete');
  await expectText(page.getByRole('alert'), 'Couldn’t delete your data');
});

test('hides the seconds', async ({ app, page }) => {
  await app.openSchedule();
  await expect(page.getByText(/^:\d\d$/)).toHaveCount(2);
  await app.pressButtons('Settings');
  await page.getByRole('switch', { name: 'Show seconds on clocks' }).click();
  await app.pressButtons('Back to Today');
  await expect(page.getByText(/^:\d\d$/)).toHaveCount(0);
});
