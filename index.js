// Hermes has no crypto.getRandomValues, which the cipher needs for keys and nonces.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { NativeApp } from './src/native/native-app';

AppRegistry.registerComponent(appName, () => NativeApp);
