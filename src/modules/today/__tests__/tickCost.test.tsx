import { act, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { searchGazetteer } from '@/lib/gazetteer';
import * as scheduleModule from '@/lib/schedule';
import { buildSchedule } from '@test/builders';
import { advanceTime, pressButton, renderApp } from '@test/renderApp';

const mockLoadGazetteer = jest.fn(() => jest.requireActual('@assets/data/gazetteer.json'));

function mockSpyOnExports(moduleName) {
  const entries = Object.entries(jest.requireActual(moduleName));
  return Object.fromEntries(
    entries.map(([name, value]) => [name, typeof value === 'function' ? jest.fn(value) : value]),
  );
}

jest.mock('@/lib/schedule', () => mockSpyOnExports('@/lib/schedule'));
jest.mock('@/components/ui/Text', () => mockSpyOnExports('@/components/ui/Text'));
jest.mock('@assets/data/gazetteer.json', () => mockLoadGazetteer());

const listRenderedTexts = () => Text.mock.calls.map(([props]) => props.children);

const listCalledScheduleFunctions = () =>
  Object.entries(scheduleModule)
    .filter(([, value]) => jest.isMockFunction(value) && value.mock.calls.length > 0)
    .map(([name]) => name);

/** The tab navigator renders once more, shortly after each navigation. */
async function settleNavigation() {
  await advanceTime(200);
  jest.clearAllMocks();
}

async function launchToday() {
  const services = await renderApp({ now: '2027-01-11T16:00:57.400Z', schedule: buildSchedule() });
  await settleNavigation();
  return services;
}

it('renders only the seconds on a tick, and recalculates on the minute', async () => {
  await launchToday();
  await advanceTime(400);
  expect(listRenderedTexts()).toEqual([':58', ':58']);
  expect(listCalledScheduleFunctions()).toEqual([]);

  await advanceTime(2000);
  expect(listRenderedTexts()).toContain('16:01');
  expect(listCalledScheduleFunctions()).toContain('buildDayModel');
});

it('renders no seconds while another tab has the focus', async () => {
  await launchToday();
  await pressButton('Week');
  await settleNavigation();
  await advanceTime(2000);
  expect(listRenderedTexts()).toEqual([]);
});

it('runs no timer in the background, and synchronizes on foreground', async () => {
  const { lifecycle } = await launchToday();
  await advanceTime(5000);
  expect(jest.getTimerCount()).toBe(1);
  act(() => lifecycle.setForeground(false));
  expect(jest.getTimerCount()).toBe(0);

  jest.setSystemTime(Date.parse('2027-01-12T07:30:15Z'));
  act(() => lifecycle.setForeground(true));
  expect(screen.getByTestId('clock-currentPlace')).toHaveTextContent(/07:30:15Tue 12 Jan/);
});

it('loads the gazetteer on the first search, not at launch', async () => {
  await renderApp({ schedule: buildSchedule() });
  expect(screen.getByTestId('shift-card')).toBeOnTheScreen();
  expect(mockLoadGazetteer).not.toHaveBeenCalled();
  searchGazetteer('Lisbon');
  expect(mockLoadGazetteer).toHaveBeenCalledTimes(1);
});
