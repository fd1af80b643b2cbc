import type { Clock } from './types';

export const systemClock: Clock = { getNowMs: () => Date.now() };
