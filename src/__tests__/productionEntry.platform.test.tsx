import {
  asyncStorageItems,
  fetchMock,
  nativeModuleMocks,
  resetNativeModuleMocks,
  secureStoreItems,
} from '@test/nativeModuleMocks';

import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';

import { advanceTime, pressButton, typeQuery } from '@test/renderApp';

it('goes from Welcome to Today through the real adapters', async () => {
  resetNativeModuleMocks();
  jest.useFakeTimers({ now: Date.parse('2027-06-14T08:00Z') });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  const RootComponent = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<RootComponent />);
  await advanceTime(0);
  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();

  await pressButton(/Work base/);
  typeQuery('new york');
  await advanceTime(400);
  await pressButton(/^New York$/);
  await pressButton(/Where you are now/);
  expect(nativeModuleMocks.ExpoLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  for (const name of [/Use my location/, /Work hours/, /^Mon–Fri/, 'Save', 'Finish']) {
    await pressButton(name);
  }

  expect(screen.getByTestId('shift-card')).toHaveTextContent(/Today, Mon 14 Jun14:00–22:00/);
  expect(JSON.parse(secureStoreItems.get('farshift.schedule'))).toMatchObject({
    basePlace: { timeZone: 'America/New_York', source: 'search' },
    currentPlace: { name: 'Lisbon', lat: 38.72, lon: -9.14, source: 'device' },
  });
  expect([...asyncStorageItems.keys()]).toEqual([
    'farshift.recentPlaces',
    'farshift.installMarker',
  ]);
  expect(nativeModuleMocks.ExpoSystemUI.setBackgroundColorAsync).toHaveBeenCalledTimes(1);
  expect(fetchMock).not.toHaveBeenCalled();
});
