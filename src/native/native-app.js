import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { App } from '../app';
import { BASE_COLORS } from '../theme/palettes';
import { createNativeServices } from './create-native-services';
import { localeProvider } from './device';
import { StartupFailure } from './startup-failure';

/** Creates the services and then shows the app. Until then it continues the launch screen. */
export function NativeApp() {
  const [services, setServices] = useState(null);
  const [error, setError] = useState(null);

  const startApp = useCallback(() => {
    setError(null);
    createNativeServices().then(setServices, setError);
  }, []);
  useEffect(startApp, [startApp]);

  if (error) {
    const { languageCode } = localeProvider.getLocale();
    return <StartupFailure error={error} languageCode={languageCode} onRetry={startApp} />;
  }
  return services ? <App services={services} /> : <View style={styles.launchBackground} />;
}

const styles = StyleSheet.create({
  launchBackground: { flex: 1, backgroundColor: BASE_COLORS.light.header },
});
