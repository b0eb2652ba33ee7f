import type {Auth} from 'firebase/auth';
import type {LocationResult} from '../../../src/services/device/types';
import {setAirplaneMode} from '../../standIns/airplaneMode';
import type {FakeDevice} from '../../standIns/fakeDevice';
import {createFixNear, DEFAULT_HOME} from '../../standIns/locationFixes';
import type {PreviewControl} from '../previewControl';
import type {PreviewSettings} from '../previewSettings';

/** Every seeded client lives at DEFAULT_HOME, so a scenario holds for whichever one is clocked. */
function getLocationResult({location, lat, lng, accuracyM}: PreviewSettings): LocationResult {
  switch (location) {
    case 'at_home':
      return {status: 'located', fix: createFixNear(DEFAULT_HOME, 40, 20)};
    case 'far_away':
      return {status: 'located', fix: createFixNear(DEFAULT_HOME, 500, 15)};
    case 'inaccurate':
      return {status: 'located', fix: createFixNear(DEFAULT_HOME, 40, 250)};
    case 'coordinates':
      return {status: 'located', fix: {lat, lng, accuracyM, isMockLocation: false}};
    default:
      return {status: 'failed', problem: location};
  }
}

function applySettings(device: FakeDevice, settings: PreviewSettings): void {
  const {location} = settings;
  device.location.result = getLocationResult(settings);
  device.location.permissionProblem =
    location === 'denied' || location === 'approximate_only' ? location : null;
  device.location.permissionDelayMs = settings.permissionDelayMs;
  device.location.fixDelayMs = settings.fixDelayMs;
  device.clock.setOffset(settings.clockOffsetMs);
  device.storage.isFailingWrites = settings.isFailingStorageWrites;
  device.keychain.isFailing = settings.isFailingKeychain;
  setAirplaneMode(settings.isAirplaneModeOn);
}

export function createPreviewControl(
  device: FakeDevice,
  auth: Auth,
  initialSettings: PreviewSettings,
): PreviewControl {
  let settings = initialSettings;
  applySettings(device, settings);
  return {
    device,
    updateSettings(changes) {
      const wasOffline = settings.isAirplaneModeOn;
      settings = {...settings, ...changes};
      applySettings(device, settings);
      if (wasOffline && !settings.isAirplaneModeOn) {
        device.network.emitReconnect();
      }
    },
    sendPushMessage() {
      if (!settings.isAirplaneModeOn) {
        device.push.sendMessage();
      }
    },
    getAuthSubject: () => auth.currentUser?.uid ?? null,
  };
}
