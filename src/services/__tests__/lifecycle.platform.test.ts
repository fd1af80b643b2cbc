import { emitAppState, nativeModuleMocks, resetNativeModuleMocks } from '@test/nativeModuleMocks';
import { createLifecycle } from '../lifecycle';

beforeEach(resetNativeModuleMocks);

it.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('maps the status %s to isForeground %p', (status, expected) => {
  emitAppState(status);
  expect(createLifecycle().isForeground()).toBe(expected);
});

it('reports only foreground changes, until unsubscribed', () => {
  const listener = jest.fn();
  const unsubscribe = createLifecycle().subscribe(listener);
  ['inactive', 'active', 'inactive', 'background', 'inactive', 'active'].forEach(emitAppState);
  unsubscribe();
  emitAppState('background');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('holds the splash screen until hideSplashScreen', () => {
  const { preventAutoHideAsync, hide } = nativeModuleMocks.ExpoSplashScreen;
  const lifecycle = createLifecycle();
  expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(hide).not.toHaveBeenCalled();

  lifecycle.hideSplashScreen();
  expect(hide).toHaveBeenCalledTimes(1);
});
