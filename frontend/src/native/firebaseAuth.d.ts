import type { Persistence, ReactNativeAsyncStorage } from 'firebase/auth';

// Firebase's React Native build exports this, but the package has one set of types for all builds.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}
