import type {NetworkService} from '../../src/services/device/types';
import {createEventChannel} from './eventChannel';

export interface FakeNetworkService extends NetworkService {
  emitReconnect(): void;
}

export function createFakeNetworkService(): FakeNetworkService {
  const reconnects = createEventChannel();
  return {onReconnect: reconnects.subscribe, emitReconnect: reconnects.emit};
}
