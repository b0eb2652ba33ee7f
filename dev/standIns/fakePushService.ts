import type {PushService} from '../../src/services/device/types';
import {createEventChannel} from './eventChannel';

export interface FakePushService extends PushService {
  isRegistered: boolean;
  /** Delivers one message. As with a real vendor, an unregistered device receives nothing. */
  sendMessage(): void;
}

export function createFakePushService(): FakePushService {
  const messages = createEventChannel();
  const push: FakePushService = {
    isRegistered: false,
    async register() {
      push.isRegistered = true;
    },
    onMessage: messages.subscribe,
    sendMessage() {
      if (push.isRegistered) {
        messages.emit();
      }
    },
  };
  return push;
}
