export type TaskOutcome<Value> =
  { kind: 'success'; value: Value } | { kind: 'timeout' | 'error' | 'aborted' };

/**
 * Runs `task` until it settles, `timeoutMs` elapses or `signal` aborts, and never rejects.
 * The signal passed to `task` aborts when the outcome is decided. A later result is ignored.
 */
export function runWithTimeout<Value>(
  task: (taskSignal: AbortSignal) => Promise<Value>,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<TaskOutcome<Value>> {
  if (signal?.aborted) return Promise.resolve({ kind: 'aborted' });

  return new Promise((resolve) => {
    const taskController = new AbortController();
    const timer = setTimeout(() => settleTask({ kind: 'timeout' }), timeoutMs);
    const handleAbort = (): void => settleTask({ kind: 'aborted' });

    function settleTask(outcome: TaskOutcome<Value>): void {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
      resolve(outcome);
      taskController.abort();
    }

    signal?.addEventListener('abort', handleAbort);
    new Promise<Value>((resolveTask) => resolveTask(task(taskController.signal))).then(
      (value) => settleTask({ kind: 'success', value }),
      () => settleTask({ kind: 'error' }),
    );
  });
}
