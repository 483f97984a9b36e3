import { Platform } from 'react-native';
import Share from 'react-native-share';
import { rethrowWithCode } from './native-error';
import { getFileUri } from './paths';

export const shareSheet = {
  async shareFile({ path }) {
    const { success } = await Share.open({
      url: getFileUri(path),
      type: 'application/pdf',
      failOnCancel: false,
    }).catch(rethrowWithCode('share-error'));
    // Most Android apps return RESULT_CANCELED after they have sent the file.
    return Platform.OS === 'android' || success;
  },
};
