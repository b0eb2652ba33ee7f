import type {ReactElement} from 'react';
import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {SkeletonContext} from './src/components/ListSkeleton';
import {PreferencesProvider} from './src/components/PreferencesProvider';
import {ToastProvider} from './src/components/Toast';
import {RuntimeContext, useRuntime} from './src/hooks/useRuntime';
import {useStartedRuntime} from './src/hooks/useStartedRuntime';
import {SessionContext} from './src/hooks/useSession';
import {RootNavigator} from './src/navigation/RootNavigator';
import {ErrorBoundary} from './src/screens/launch/ErrorBoundary';
import {FailureScreen} from './src/screens/launch/FailureScreen';
import {LaunchScreen} from './src/screens/launch/LaunchScreen';
import {SignInScreen} from './src/screens/signIn/SignInScreen';
import type {AppServices} from './src/services/appServices';
import {useTheme} from './src/theme';

function ThemedStatusBar(): ReactElement {
  return <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />;
}

function SessionRouter(): ReactElement {
  const runtime = useRuntime();
  const state = useStore(runtime.sessions.state);
  switch (state.status) {
    case 'loading':
      return <LaunchScreen />;
    case 'storage_error':
      return <FailureScreen failure="storage" onRetry={runtime.start} />;
    case 'signed_out':
      return <SignInScreen problem={state.problem} />;
    case 'signed_in':
      return (
        <SessionContext value={state.session}>
          <RootNavigator />
        </SessionContext>
      );
  }
}

export default function App({services}: {services: AppServices}): ReactElement {
  // The runtime is above the error boundary, so the queue is still sent after a screen fails.
  const runtime = useStartedRuntime(services);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <RuntimeContext value={runtime}>
          <SkeletonContext value={services.Skeleton}>
            <PreferencesProvider>
              <ThemedStatusBar />
              <ToastProvider>
                <ErrorBoundary>
                  <SessionRouter />
                </ErrorBoundary>
              </ToastProvider>
            </PreferencesProvider>
          </SkeletonContext>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
