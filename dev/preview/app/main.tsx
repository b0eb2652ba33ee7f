import {browserLocalPersistence} from 'firebase/auth';
import {createRoot} from 'react-dom/client';
import App from '../../../App';
import {createFirebaseClients} from '../../../src/services/firebase/clients';
import {connectEmulators} from '../../emulator/connectEmulators';
import {EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST} from '../../emulator/settings';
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
const firebase = createFirebaseClients(EMULATOR_FIREBASE_OPTIONS, browserLocalPersistence);
connectEmulators(firebase, EMULATOR_HOST);
window.previewControl = createPreviewControl(device, firebase.auth, settings);

createRoot(document.getElementById('root')!).render(
  <App services={{...device, firebase, Skeleton: StaticSkeleton}} />,
);
