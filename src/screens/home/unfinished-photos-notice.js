import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/notice';
import { useServices } from '../../services/services-context';
import { NEW_DOCUMENT, readUnfinishedPhotos } from '../../storage/unfinished-photos';

/** Leads back to the photos that were not yet in a PDF when the system ended the app. */
export function UnfinishedPhotosNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const services = useServices();
  const [photoCount, setPhotoCount] = useState(0);
  useFocusEffect(
    useCallback(
      () => setPhotoCount(readUnfinishedPhotos(services, NEW_DOCUMENT).length),
      [services],
    ),
  );
  if (photoCount === 0) {
    return null;
  }
  return (
    <Notice
      icon="camera-outline"
      message={t('home.unfinishedPhotos', { count: photoCount })}
      action={{ label: t('common.continue'), onPress: () => navigation.navigate('Photos') }}
    />
  );
}
