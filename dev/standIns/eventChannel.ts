import type {Unsubscribe} from '../../src/services/device/types';

export interface EventChannel {
  subscribe(listener: () => void): Unsubscribe;
  emit(): void;
}

export function createEventChannel(): EventChannel {
  const listeners = new Set<() => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit() {
      [...listeners].forEach(listener => listener());
    },
  };
}
