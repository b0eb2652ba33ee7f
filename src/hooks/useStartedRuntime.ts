import {useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {AppServices} from '../services/appServices';
import {createFirebaseBackend} from '../services/firebase/firebaseBackend';
import {createRuntime, type Runtime} from '../store/runtime';

/** Creates the runtime, and runs it for as long as the calling component is mounted. */
export function useStartedRuntime(services: AppServices): Runtime {
  const [runtime] = useState(() =>
    createRuntime(services, createFirebaseBackend(services.firebase)),
  );

  useEffect(() => {
    runtime.start();
    // iOS reports `inactive` behind a system dialog, which is not a departure from the app.
    const subscription = AppState.addEventListener('change', state =>
      runtime.setForeground(state !== 'background'),
    );
    return () => {
      subscription.remove();
      runtime.stop();
    };
  }, [runtime]);

  return runtime;
}
