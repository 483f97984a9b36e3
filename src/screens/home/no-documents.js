import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ScreenContent } from '../../components/screen';
import { SignedPageIllustration } from './signed-page-illustration';
import { UnfinishedPhotosNotice } from './unfinished-photos-notice';

// In a shorter window the illustration would push the buttons out of view.
const MIN_ILLUSTRATED_HEIGHT = 660;

export function NoDocuments({ onOpenFile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasRoom = useWindowDimensions().height >= MIN_ILLUSTRATED_HEIGHT;
  return (
    <ScreenContent testID="no-documents">
      <UnfinishedPhotosNotice />
      <EmptyState
        illustration={hasRoom && <SignedPageIllustration size={172} />}
        title={t('home.empty.title')}
        message={t('home.empty.message')}
      >
        <Button icon="folder-open-outline" label={t('home.openFile')} onPress={onOpenFile} />
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('home.photosToPdf')}
          onPress={() => navigation.navigate('Photos')}
        />
        <Button
          variant="secondary"
          icon="bank-outline"
          label={t('home.taxForms')}
          onPress={() => navigation.navigate('TaxForms')}
        />
      </EmptyState>
    </ScreenContent>
  );
}
