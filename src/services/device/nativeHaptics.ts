import HapticFeedback from 'react-native-haptic-feedback';
import type {HapticsService} from './types';

export const nativeHaptics: HapticsService = {
  signalSuccess() {
    HapticFeedback.trigger('notificationSuccess', {enableVibrateFallback: true});
  },
};
