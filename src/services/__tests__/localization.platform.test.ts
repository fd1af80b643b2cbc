import { nativeModuleMocks, resetNativeModuleMocks } from '@test/nativeModuleMocks';
import { localization } from '../localization';

const { getCalendars, getLocales } = nativeModuleMocks.ExpoLocalization;

beforeEach(resetNativeModuleMocks);

it('reads the device settings on each call, in preference to the locale convention', () => {
  expect(localization.readSettings()).toEqual({
    regionCode: 'GB',
    use24h: true,
    firstWeekday: 1,
    timeZone: 'Europe/Lisbon',
  });

  getCalendars.mockReturnValue([
    { uses24hourClock: false, firstWeekday: 1, timeZone: 'Asia/Tokyo' },
  ]);
  expect(localization.readSettings()).toEqual({
    regionCode: 'GB',
    use24h: false,
    firstWeekday: 0,
    timeZone: 'Asia/Tokyo',
  });
});

it.each([
  ['en', 'US', { regionCode: 'US', use24h: false, firstWeekday: 0 }],
  ['en', 'GB', { regionCode: 'GB', use24h: true, firstWeekday: 1 }],
  ['pt', 'BR', { regionCode: 'BR', use24h: true, firstWeekday: 0 }],
  ['ar', 'EG', { regionCode: 'EG', use24h: false, firstWeekday: 6 }],
  ['de', null, { regionCode: null, use24h: true, firstWeekday: 1 }],
  ['en', '001', { regionCode: null, use24h: false, firstWeekday: 1 }],
  [null, null, { regionCode: null, use24h: false, firstWeekday: 1 }],
])(
  'uses the convention of language %p and region %p for null calendar settings',
  (languageCode, regionCode, expected) => {
    getLocales.mockReturnValue([{ languageCode, regionCode }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null, firstWeekday: null, timeZone: null }]);

    expect(localization.readSettings()).toEqual({ ...expected, timeZone: null });
  },
);
