import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';

import { createTestServices } from './createTestServices';

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app under fake timers at the instant `now`, and returns its services. */
export async function renderApp({ now = '2027-01-11T16:00Z', ...options } = {}) {
  jest.useFakeTimers({ now: Date.parse(now) });
  const services = createTestServices(options);
  render(<App services={services} />);
  await advanceTime(0);
  return services;
}

export async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

export function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Search places'), query);
}
