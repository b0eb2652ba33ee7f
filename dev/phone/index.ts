import '../../src/services/device/polyfills';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import type {AppServices} from '../../src/services/appServices';
import {createNativeServices} from '../../src/services/device/nativeServices';
import {createNativeFirebaseClients} from '../../src/services/firebase/nativeClients';
import {connectEmulators} from '../emulator/connectEmulators';
import {EMULATOR_FIREBASE_OPTIONS, EMULATOR_HOST} from '../emulator/settings';
import {createFakePushService} from '../standIns/fakePushService';

const firebase = createNativeFirebaseClients(EMULATOR_FIREBASE_OPTIONS);
connectEmulators(firebase, EMULATOR_HOST);

const services: AppServices = {...createNativeServices(firebase), push: createFakePushService()};

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
