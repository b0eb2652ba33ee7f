import type {Persistence, ReactNativeAsyncStorage} from 'firebase/auth';

// The SDK exports this from its React Native build, but its published typings describe the web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
