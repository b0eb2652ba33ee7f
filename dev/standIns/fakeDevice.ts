import type {DeviceServices} from '../../src/services/device/types';
import {createFakeClock, type FakeClock} from './fakeClock';
import {createFakeHapticsService, type FakeHapticsService} from './fakeHapticsService';
import {createFakeKeychainService, type FakeKeychainService} from './fakeKeychainService';
import {createFakeLocationService, type FakeLocationService} from './fakeLocationService';
import {createFakeNetworkService, type FakeNetworkService} from './fakeNetworkService';
import {createFakePushService, type FakePushService} from './fakePushService';
import {createFakeStorage, type FakeStorage} from './fakeStorage';

export interface FakeDevice extends DeviceServices {
  location: FakeLocationService;
  keychain: FakeKeychainService;
  storage: FakeStorage;
  haptics: FakeHapticsService;
  network: FakeNetworkService;
  clock: FakeClock;
  push: FakePushService;
}

export function createFakeDevice(overrides: Partial<FakeDevice> = {}): FakeDevice {
  return {
    location: createFakeLocationService(),
    keychain: createFakeKeychainService(),
    storage: createFakeStorage(),
    haptics: createFakeHapticsService(),
    network: createFakeNetworkService(),
    clock: createFakeClock(),
    push: createFakePushService(),
    ...overrides,
  };
}
