import { setImmediate as flushPromises } from 'node:timers/promises';

import { DeviceEventEmitter } from 'react-native';

import { fetchMock, nativeModuleMocks, resetNativeModuleMocks } from '@test/nativeModuleMocks';
import { createConnectivity } from '../connectivity';

function emitConnectionState(isConnected) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'other', isConnected });
}

beforeEach(resetNativeModuleMocks);

it('reports the initial state and each change, with no reachability request', async () => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  await flushPromises();
  [true, false, false, true].forEach(emitConnectionState);

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
  expect(fetchMock).not.toHaveBeenCalled();
});

it('does not report an undetermined state as offline', async () => {
  nativeModuleMocks.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'unknown',
    isConnected: null,
  });
  const listener = jest.fn();
  createConnectivity().subscribe(listener);
  await flushPromises();

  expect(listener).not.toHaveBeenCalled();
  emitConnectionState(false);
  expect(listener.mock.calls).toEqual([[false]]);
});

it('reports nothing after unsubscribing, even when the initial state was pending', async () => {
  const listener = jest.fn();
  const unsubscribe = createConnectivity().subscribe(listener);
  unsubscribe();
  await flushPromises();
  emitConnectionState(false);

  expect(listener).not.toHaveBeenCalled();
});
