import type {Clock} from './types';

export const systemClock: Clock = {getTime: () => Date.now()};
