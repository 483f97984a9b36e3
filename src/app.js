import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { DialogProvider } from './components/dialog-provider';
import { PreferencesProvider } from './components/preferences-provider';
import { SheetProvider } from './components/sheet-provider';
import { ToastProvider } from './components/toast-provider';
import { RootNavigator } from './screens/root-navigator';
import { ServicesContext } from './services/services-context';
import { createStore } from './state/store';

/** The whole app. services is everything that touches the device: docs/services.md. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <StatusBar barStyle="light-content" />
            <PreferencesProvider>
              <AppContent />
            </PreferencesProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}

// An outer provider draws above an inner one.
function AppContent() {
  return (
    <NavigationContainer>
      <DialogProvider>
        <ToastProvider>
          <SheetProvider>
            <RootNavigator />
          </SheetProvider>
        </ToastProvider>
      </DialogProvider>
    </NavigationContainer>
  );
}
