/** Long enough to see a spinner. */
const SIMULATED_DELAY_MS = 2000;

export function resolveAfterDelay<Value>(value: Value): Promise<Value> {
  return new Promise((resolve) => setTimeout(() => resolve(value), SIMULATED_DELAY_MS));
}
