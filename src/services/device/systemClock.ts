import type { Clock } from '../../types/device';

export const systemClock: Clock = { now: () => Date.now() };
