import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {createEmulatorClients} from '../../emulator/connectEmulators';
import {createFakeDevice} from '../../standIns/fakeDevice';
import {createFakeKeychainService} from '../../standIns/fakeKeychainService';
import {createFakeStorage} from '../../standIns/fakeStorage';
import {parsePreviewSettings} from '../previewSettings';
import {clearStorageOfPreviousRun, createLocalStorageMap} from './browserStorage';
import {createPreviewControl} from './createPreviewControl';
import {applyDisplaySettings} from './displaySettings';
import {StaticSkeleton} from './StaticSkeleton';

const settings = parsePreviewSettings(window.location.search);
applyDisplaySettings(settings);
clearStorageOfPreviousRun();

const device = createFakeDevice({
  keychain: createFakeKeychainService(createLocalStorageMap('keychain/')),
  storage: createFakeStorage(createLocalStorageMap('storage/')),
});
const firebase = createEmulatorClients(browserLocalPersistence);
window.previewControl = createPreviewControl(device, firebase.auth, settings);

createRoot(document.getElementById('root')!).render(
  <App services={{...device, firebase, Skeleton: StaticSkeleton}} />,
);
