import { act, screen } from '@testing-library/react-native';

import { selectZoneRules } from '@/lib/timezone';
import { createZoneRules } from '@/services/zoneRules';
import { buildSchedule } from '@test/builders';
import { DEVICE_SETTINGS } from '@test/createTestServices';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';
import { readNewerOffset, simulateDevice } from '@test/simulatedDevices';

it.each([
  ["this runtime's rules", createZoneRules(), /09:00.*MST · UTC−7/],
  [
    'a stale device',
    selectZoneRules(simulateDevice({ 'America/Vancouver': 'America/Los_Angeles' })),
    /09:00.*MST · UTC−7/,
  ],
  ['a newer device', selectZoneRules(readNewerOffset), /08:00.*JanUTC−8/],
])("shows Vancouver's clock with %s", async (_, zoneRules, expected) => {
  const schedule = buildSchedule({ baseZone: 'America/Vancouver' });
  await renderApp({ now: '2027-01-11T16:00Z', schedule, zoneRules });
  expect(screen.getByTestId('clock-basePlace')).toHaveTextContent(expected);
});

it.each([
  ['Asia/Calcutta', 'Asia/Kolkata', 'Same time zone'],
  ['Europe/Oslo', 'Europe/Berlin', 'Same time right now'],
  ['Asia/Kathmandu', 'Europe/London', 'Local is 5 h 45 m behind'],
])('compares %s with %s', async (baseZone, currentZone, expected) => {
  await renderApp({ schedule: buildSchedule({ baseZone, currentZone }) });
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says so when no free time remains', async () => {
  await renderApp({ schedule: buildSchedule({ shiftStart: '02:30', shiftEnd: '18:30' }) });
  expect(screen.getByText('No free time today')).toBeOnTheScreen();
});

it.each([
  ['2027-01-15T13:59:59Z', 'Next shift in 1 m', 'Working'],
  ['2027-01-15T21:59:59Z', 'Working', 'Shift ended'],
  ['2027-01-15T23:59:59Z', 'Shift ended', 'Off today'],
])('rolls over after %s from "%s" to "%s"', async (now, statusBefore, statusAfter) => {
  await renderApp({ now, schedule: buildSchedule({ showSeconds: false }) });
  await advanceTime(999);
  expect(screen.getByText(statusBefore)).toBeOnTheScreen();
  await advanceTime(1);
  expect(screen.getByText(statusAfter)).toBeOnTheScreen();
});

it('rolls Week over at local midnight', async () => {
  await renderApp({
    now: '2027-01-11T14:59:59Z',
    schedule: buildSchedule({ currentZone: 'Asia/Tokyo' }),
  });
  await pressButton('Week');
  expect(screen.getByText('11–17 Jan')).toBeOnTheScreen();
  await advanceTime(1000);
  expect(screen.getByText('12–18 Jan')).toBeOnTheScreen();
});

it.each([
  ['Asia/Bangkok', 1],
  ['Asia/Katmandu', 1],
  ['Asia/Calcutta', 0],
  ['Asia/Colombo', 0],
  ['UTC', 0],
  ['Etc/GMT+3', 0],
  ['GMT+07:00', 0],
  [null, 0],
])('after a foreground in the device zone %s, offers %i moves', async (timeZone, expectedCount) => {
  const services = await renderApp({ schedule: buildSchedule({ currentZone: 'Asia/Kolkata' }) });
  act(() => services.lifecycle.setForeground(false));
  services.localization.readSettings = () => ({ ...DEVICE_SETTINGS, timeZone });
  act(() => services.lifecycle.setForeground(true));

  expect(screen.queryAllByText(/^Switch to/)).toHaveLength(expectedCount);
  expect(screen.getByTestId('clock-currentPlace')).toHaveTextContent(/Kolkata/);
});
