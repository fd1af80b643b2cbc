import { act, screen } from '@testing-library/react-native';

import { createFakeDeviceLocation } from '@dev/fakes/location';
import { buildPlace, buildSchedule } from '@test/builders';
import { createDeferred } from '@test/createTestServices';
import { advanceTime, pressButton, renderApp, typeQuery } from '@test/renderApp';

const OFFLINE_MESSAGE = 'Search needs a connection';

async function openPicker(overrides) {
  await renderApp({ schedule: buildSchedule(), ...overrides });
  await pressButton(/^You are in/);
}

describe('search', () => {
  let requests;
  let setOnline;

  async function resolveRequest(requestIndex, timeZone) {
    requests[requestIndex].resolve([buildPlace(timeZone)]);
    await advanceTime(0);
  }

  beforeEach(async () => {
    requests = [];
    function search(query) {
      requests.push({ query, ...createDeferred() });
      return requests.at(-1).promise;
    }
    function subscribe(listener) {
      setOnline = (isOnline) => act(() => listener(isOnline));
      return () => {};
    }
    await openPicker({ placeSearch: { search }, connectivity: { subscribe } });
  });

  it('waits for 2 characters and a pause of 400 ms', async () => {
    for (const [query, pauseMs] of [
      [' t ', 1000],
      ['to', 399],
      ['tok', 399],
    ]) {
      typeQuery(query);
      await advanceTime(pauseMs);
    }
    expect(requests).toEqual([]);
    await advanceTime(1);
    expect(requests).toMatchObject([{ query: 'tok' }]);
  });

  it('ignores a stale reply', async () => {
    for (const query of ['tok', 'seo']) {
      typeQuery(query);
      await advanceTime(400);
    }
    await resolveRequest(1, 'Asia/Seoul');
    await resolveRequest(0, 'Asia/Tokyo');
    expect(screen.getByTestId('place-row')).toHaveTextContent(/^Seoul/);
  });

  it('shows a spinner, fails after 8 s and recovers on a retry', async () => {
    typeQuery('tok');
    await advanceTime(8399);
    expect(screen.getByLabelText('Searching')).toBeOnTheScreen();
    await advanceTime(1);
    await resolveRequest(0, 'Asia/Seoul');
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

    await pressButton('Try again');
    await advanceTime(400);
    await resolveRequest(1, 'Asia/Tokyo');
    expect(screen.getByTestId('place-row')).toHaveTextContent(/^Tokyo/);
  });

  it('keeps the text offline and searches it when the connection returns', async () => {
    typeQuery('tok');
    setOnline(false);
    await advanceTime(1000);
    expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(requests).toEqual([]);
    setOnline(true);
    await advanceTime(400);
    expect(requests).toMatchObject([{ query: 'tok' }]);
  });

  it('cancels the pending query when the picker closes', async () => {
    typeQuery('tok');
    await pressButton('Cancel');
    await advanceTime(1000);
    expect(requests).toEqual([]);
  });
});

describe('location', () => {
  it.each([
    ['denied', /permission was denied/, 0],
    ['blocked', /permission is off/, 1],
    ['servicesOff', /turned off/, 0],
    ['timeout', /took too long/, 0],
    ['error', /couldn’t be found/, 0],
  ])(
    'explains "%s" and waits for a tap before an IP lookup',
    async (reason, message, settingsLinkCount) => {
      const ipLocator = {
        method: 'network',
        locate: jest.fn(async () => ({ lat: 52.52, lon: 13.41 })),
      };
      await openPicker({ deviceLocation: createFakeDeviceLocation(reason), ipLocator });
      await pressButton(/Use my location/);
      await advanceTime(2000);
      expect(screen.getByRole('alert')).toHaveTextContent(message);
      expect(screen.queryAllByText('Open phone settings')).toHaveLength(settingsLinkCount);
      expect(ipLocator.locate).not.toHaveBeenCalled();

      await pressButton('Use approximate location');
      expect(screen.getByRole('alert')).toHaveTextContent(
        /Berlin, Germany.*based on your IP address/,
      );
    },
  );

  it('ignores a position that arrives after the picker has closed', async () => {
    const coordinates = { lat: 35.69, lon: 139.69 };
    const position = createDeferred();
    const requestPosition = jest.fn(() => position.promise);
    await openPicker({
      deviceLocation: { ...createFakeDeviceLocation(coordinates), requestPosition },
    });
    await pressButton(/Use my location/);
    await pressButton('Cancel');
    position.resolve({ kind: 'position', coordinates });
    await advanceTime(1000);

    expect(requestPosition.mock.calls[0][0].aborted).toBe(true);
    expect(screen.getByTestId('clock-currentPlace')).toHaveTextContent(/Lisbon/);
  });
});
