import { NavigationContainer } from '@react-navigation/native';
import { useReducer } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider } from './components/dialog-provider';
import { PreferencesProvider } from './components/preferences-provider';
import { RestartContext } from './components/restart-context';
import { SheetProvider } from './components/sheet-provider';
import { ToastProvider } from './components/toast-provider';
import { createId } from './model/create-id';
import { LockGate } from './screens/lock/lock-gate';
import { useOwnershipSync } from './screens/pro/use-ownership-sync';
import { RootNavigator } from './screens/root-navigator';
import { AppErrorBoundary } from './screens/startup/app-error-boundary';
import { ServicesContext } from './services/services-context';
import { createStore } from './state/store';

// The storage layer keys its caches by the services object, so each launch gets its own copy.
function createLaunch(services) {
  const launchServices = { ...services };
  return { id: createId(), services: launchServices, store: createStore(launchServices) };
}

/** The whole app. services is everything that touches the device: docs/services.md. */
export function App({ services }) {
  const [launch, restartApp] = useReducer(() => createLaunch(services), services, createLaunch);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <RestartContext value={restartApp}>
          <ServicesContext key={launch.id} value={launch.services}>
            <StoreProvider store={launch.store}>
              <AppContent />
            </StoreProvider>
          </ServicesContext>
        </RestartContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

// An outer layer draws above an inner one.
function AppContent() {
  useOwnershipSync();
  return (
    <PreferencesProvider>
      <LockGate>
        <NavigationContainer>
          <DialogProvider>
            <ToastProvider>
              <AppErrorBoundary>
                <SheetProvider>
                  <RootNavigator />
                </SheetProvider>
              </AppErrorBoundary>
            </ToastProvider>
          </DialogProvider>
        </NavigationContainer>
      </LockGate>
    </PreferencesProvider>
  );
}
