import HapticFeedback from 'react-native-haptic-feedback';
import {nativeHaptics} from '../../src/services/device/nativeHaptics';

jest.mock('react-native-haptic-feedback', () => ({trigger: jest.fn()}));

it('plays the success pattern, or vibrates on a phone without haptics', () => {
  nativeHaptics.signalSuccess();

  expect(HapticFeedback.trigger).toHaveBeenCalledWith('notificationSuccess', {
    enableVibrateFallback: true,
  });
});
