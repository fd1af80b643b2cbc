import { runWithTimeout } from '../runWithTimeout';

const TIMEOUT_MS = 1_000;

function createPendingTask() {
  return jest.fn(() => new Promise(() => {}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the value of the task and clears its timer', async () => {
  expect(await runWithTimeout(async () => 7, TIMEOUT_MS)).toEqual({ kind: 'success', value: 7 });
  expect(jest.getTimerCount()).toBe(0);
});

it.each([
  ['rejects', () => Promise.reject(new Error('rejected'))],
  ['throws synchronously', () => JSON.parse('{')],
])('reports an error when the task %s', async (_, task) => {
  expect(await runWithTimeout(task, TIMEOUT_MS)).toEqual({ kind: 'error' });
});

it('aborts the task signal at timeoutMs and not before', async () => {
  const task = createPendingTask();
  const outcome = runWithTimeout(task, TIMEOUT_MS);
  const [taskSignal] = task.mock.lastCall;

  jest.advanceTimersByTime(TIMEOUT_MS - 1);
  expect(taskSignal.aborted).toBe(false);
  jest.advanceTimersByTime(1);
  expect(taskSignal.aborted).toBe(true);
  expect(await outcome).toEqual({ kind: 'timeout' });
});

it('reports a timeout when the task rejects in response to the abort', async () => {
  const task = (signal) => new Promise((_, reject) => signal.addEventListener('abort', reject));
  const outcome = runWithTimeout(task, TIMEOUT_MS);

  await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
  expect(await outcome).toEqual({ kind: 'timeout' });
});

it('propagates an abort to the task and clears its timer', async () => {
  const task = createPendingTask();
  const controller = new AbortController();
  const outcome = runWithTimeout(task, TIMEOUT_MS, controller.signal);

  controller.abort();
  expect(await outcome).toEqual({ kind: 'aborted' });
  expect(task.mock.lastCall[0].aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});

it('does not start the task when the signal is already aborted', async () => {
  const task = createPendingTask();

  expect(await runWithTimeout(task, TIMEOUT_MS, AbortSignal.abort())).toEqual({ kind: 'aborted' });
  expect(task).not.toHaveBeenCalled();
});
