import './src/services/device/polyfills';
import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {FIREBASE_OPTIONS} from './src/config/firebaseOptions';
import {createNativeServices} from './src/services/device/nativeServices';
import {createNativeFirebaseClients} from './src/services/firebase/nativeClients';

const services = createNativeServices(createNativeFirebaseClients(FIREBASE_OPTIONS));

AppRegistry.registerComponent(appName, () => () => createElement(App, {services}));
