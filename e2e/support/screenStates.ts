const LONG_NAMES = {
  baseQuery: 'San Cristóbal de las Casas',
  currentQuery: 'Kathmandu',
  shiftHours: '10:45-22:45',
};
const LONG_CURRENT_NAME = {
  baseQuery: 'Santa Cruz de Tenerife',
  currentQuery: 'San Cristóbal de las Casas',
  shiftHours: '04:00-12:00',
  now: '2027-09-29T18:00Z',
};
const TWO_DAY_BADGE = {
  baseQuery: 'Pacific/Pago_Pago',
  currentQuery: 'Pacific/Kiritimati',
  shiftHours: '23:30-23:45',
};
const TWO_STARTS = {
  currentQuery: 'Tokyo',
  shiftHours: '10:30-18:30',
  workdays: '0123456',
  awakeHours: '20:00-11:00',
  now: '2027-03-13T16:00Z',
};

/** Each journey calls `checkState` with a name in every state that it passes through. */
export const JOURNEYS = {
  async 'first run'(app, checkState) {
    await app.open();
    await checkState('Welcome');
    await app.pressButtons(/Work hours/, 'Save');
    await checkState('hours with errors');
    await app.pressButtons(/^Shift start/);
    await checkState('unset time sheet');
    await app.pressButtons('Done', 'Cancel', /Work base/);
    await checkState('empty picker');
    await app.typeQuery('qqqqzzzz');
    await app.page.getByText('No places found').waitFor();
    await checkState('no results');
    await app.pressButtons('Cancel');
    await app.completeSetup(LONG_NAMES.baseQuery, LONG_NAMES.currentQuery);
    await checkState('completed Welcome');
  },

  ...Object.fromEntries(
    Object.entries({
      'long base name and a 45-minute offset': LONG_NAMES,
      'long current name': LONG_CURRENT_NAME,
      'two-day badge and a 15-minute shift': TWO_DAY_BADGE,
      'two starts on one date': TWO_STARTS,
    }).map(([name, scenario]) => [
      name,
      async (app, checkState, parameters) => {
        await app.openSchedule({ ...scenario, ...parameters });
        await checkState('Today');
        await app.openTab('Week');
        await checkState('Week');
        await app.openDay(scenario === TWO_DAY_BADGE ? 3 : 0);
        await checkState('Day detail');
        await app.pressButtons('Back to Week', 'Next week', 'Next week', 'Next week');
        await checkState('later week');
        await app.openTab('Hours');
        await app.page.getByRole('checkbox', { name: 'Friday' }).click();
        await checkState('Hours');
        await app.pressButtons(/^Shift end/);
        await checkState('time sheet');
      },
    ]),
  ),

  async 'place picker'(app, checkState, parameters) {
    await app.openSchedule({
      ...parameters,
      deviceLocation: 'blocked',
      ipLocation: '16.73,-92.64',
    });
    await app.openCurrentPlacePicker();
    await app.typeQuery('ka');
    await app.getPlaceRows('results').first().waitFor();
    await checkState('results');
    await app.pressButtons('Clear search', /Use my location/);
    await checkState('blocked permission');
    await app.pressButtons('Use approximate location');
    await checkState('approximate place');
    await app.pressButtons(/^Use San/);
    await checkState('approximate note');
    await app.openSchedule({
      ...parameters,
      searchMode: 'offline',
      deviceLocation: '42.079,-8.481',
    });
    await app.pressButtons(/^You are in/, /Use my location/);
    await checkState('zone choice, offline');
  },

  async 'settings and failures'(app, checkState, parameters) {
    await app.openSchedule({ ...parameters, storageFault: 'write-error' });
    await app.pressButtons('Settings', 'Delete all data');
    await checkState('delete confirmation');
    await app.pressButtons('Delete');
    await checkState('Settings with a failure');
    await app.pressButtons('Dismiss', 'Credits and licences', /^clsx/);
    await checkState('Credits');
    await app.open({ storageFault: 'read-error', baseQuery: 'Oslo', currentQuery: 'Rome' });
    await checkState('unreadable data');
  },
};
