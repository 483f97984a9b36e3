import { Linking, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const { CameraPermissionModule } = NativeModules;

async function requestAccess() {
  if (Platform.OS === 'ios') {
    return CameraPermissionModule.requestAccess();
  }
  const result = await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.CAMERA);
  return result === PermissionsAndroid.RESULTS.GRANTED;
}

export const cameraPermission = {
  requestPermission: async () => ((await requestAccess()) ? 'granted' : 'denied'),
  openSettings: () => Linking.openSettings(),
};
