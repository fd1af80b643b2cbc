import { createIpLocator } from '../ipLocator';

const HTTPS_URL = 'https://127.0.0.1/json';

let fetchSpy;

function createLocalization(timeZone) {
  return { readSettings: jest.fn(() => ({ timeZone })) };
}

function createCoordinatesMatcher(lat, lon) {
  return { lat: expect.closeTo(lat, 0), lon: expect.closeTo(lon, 0) };
}

beforeEach(() => {
  fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ latitude: 1, longitude: 2 }));
});

afterEach(() => fetchSpy.mockRestore());

describe('with a URL', () => {
  it('calls an HTTPS URL on locate, and not before', async () => {
    const locator = createIpLocator(HTTPS_URL, createLocalization('Asia/Tokyo'));

    expect(locator.method).toBe('network');
    expect(fetchSpy).not.toHaveBeenCalled();
    expect(await locator.locate()).toEqual({ lat: 1, lon: 2 });
    expect(fetchSpy.mock.lastCall[0]).toBe(HTTPS_URL);
  });

  it.each(['http://127.0.0.1/json', '127.0.0.1/json', 'https://'])('rejects %s', (url) => {
    expect(() => createIpLocator(url, createLocalization(null))).toThrow('not an HTTPS URL');
  });
});

describe.each([undefined, ''])('with the URL %p', (url) => {
  it('follows the device time zone without a request', async () => {
    const localization = createLocalization('Europe/Lisbon');
    const locator = createIpLocator(url, localization);

    expect(locator.method).toBe('timeZone');
    expect(await locator.locate()).toEqual(createCoordinatesMatcher(38.7, -9.1));
    localization.readSettings.mockReturnValue({ timeZone: 'Asia/Calcutta' });
    expect(await locator.locate()).toEqual(createCoordinatesMatcher(22.6, 88.4));
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it.each([null, 'Invalid/Zone'])('returns null for the time zone %p', async (timeZone) => {
    expect(await createIpLocator(url, createLocalization(timeZone)).locate()).toBeNull();
  });

  it('returns null when readSettings throws', async () => {
    const readSettings = () => {
      throw new Error('Native call failed');
    };
    expect(await createIpLocator(url, { readSettings }).locate()).toBeNull();
  });

  it('returns null for an aborted signal', async () => {
    const locator = createIpLocator(url, createLocalization('Europe/Lisbon'));
    expect(await locator.locate(AbortSignal.abort())).toBeNull();
  });
});
