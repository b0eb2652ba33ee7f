import SkeletonPlaceholder from 'react-native-skeleton-placeholder';
import type {AppServices} from '../appServices';
import type {FirebaseClients} from '../firebase/clients';
import {nativeHaptics} from './nativeHaptics';
import {nativeKeychain} from './nativeKeychain';
import {createNativeLocation} from './nativeLocation';
import {createNativeNetwork} from './nativeNetwork';
import {createNativeStorage} from './nativeStorage';
import {systemClock} from './systemClock';

export function createNativeServices(firebase: FirebaseClients): AppServices {
  return {
    firebase,
    location: createNativeLocation(),
    keychain: nativeKeychain,
    storage: createNativeStorage(),
    haptics: nativeHaptics,
    network: createNativeNetwork(),
    clock: systemClock,
    Skeleton: SkeletonPlaceholder,
  };
}
