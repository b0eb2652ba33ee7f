import type {HapticsService} from '../../src/services/device/types';

export interface FakeHapticsService extends HapticsService {
  successCount: number;
}

export function createFakeHapticsService(): FakeHapticsService {
  const haptics: FakeHapticsService = {
    successCount: 0,
    signalSuccess() {
      haptics.successCount += 1;
    },
  };
  return haptics;
}
