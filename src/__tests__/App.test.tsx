import { screen } from '@testing-library/react-native';

import { buildSchedule } from '@test/builders';
import { createDeferred } from '@test/createTestServices';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const schedule = buildSchedule();

it('keeps the splash screen, and shows no Welcome, until stored data has loaded', async () => {
  const read = createDeferred();
  const { lifecycle } = await renderApp({ schedule, secureStorage: { get: () => read.promise } });
  expect(screen.queryAllByText(/./)).toEqual([]);
  expect(lifecycle.hideSplashScreen).not.toHaveBeenCalled();

  read.resolve(JSON.stringify(schedule));
  await advanceTime(0);
  expect(screen.getByTestId('shift-card')).toBeOnTheScreen();
  expect(lifecycle.hideSplashScreen).toHaveBeenCalledTimes(1);
});

it('opens Today when a retry of a failed read succeeds', async () => {
  const get = jest.fn(async () => JSON.stringify(schedule));
  get.mockRejectedValueOnce(new Error()).mockRejectedValueOnce(new Error());
  await renderApp({ schedule, secureStorage: { get } });
  expect(screen.getByText('Saved schedule could not be read')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(screen.getByRole('alert')).toHaveTextContent(/still can’t be read/);
  await pressButton('Try again');
  expect(screen.getByTestId('shift-card')).toBeOnTheScreen();
});

it('keeps the schedule through a reset of corrupt recents', async () => {
  await renderApp({ schedule, recentPlaces: [{ name: 7 }] });
  await pressButton('Reset recent places');
  await pressButton('Reset');
  expect(screen.getByTestId('shift-card')).toHaveTextContent(/14:00–22:00/);
});

it('recovers from a render error with the schedule intact', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const { zoneRules } = await renderApp({ schedule });
  const offsetSpy = jest.spyOn(zoneRules, 'getOffsetMinutes').mockImplementation(() => {
    throw new Error('injected render error');
  });
  await advanceTime(60_000);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  offsetSpy.mockRestore();
  consoleError.mockRestore();
  await pressButton('Try again');
  expect(screen.getByTestId('shift-card')).toHaveTextContent(/14:00–22:00/);
});

it.each([
  ['network', 1],
  ['timeZone', 0],
])(
  'with the %s locator, mentions the IP lookup in Settings %i times',
  async (method, expectedCount) => {
    await renderApp({ schedule, ipLocator: { method } });
    await pressButton('Settings');
    expect(screen.getByText(/rounded to about 1 km/)).toBeOnTheScreen();
    expect(screen.queryAllByText(/IP address/)).toHaveLength(expectedCount);
  },
);
