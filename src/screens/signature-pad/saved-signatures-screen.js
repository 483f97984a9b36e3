import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/button';
import { ButtonRow } from '../../components/button-row';
import { EmptyState } from '../../components/empty-state';
import { Header } from '../../components/header';
import { SectionTitle } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { describeError } from '../../i18n/describe-error';
import { SIGNATURE_KINDS } from '../../model/signatures';
import { SavedSignatureCard } from './saved-signature-card';
import { useSavedSignatures } from './use-saved-signatures';

export function SavedSignaturesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen testID="saved-signatures-screen">
      <Header title={t('signatures.saved.title')} />
      <ScreenContent>
        <SavedSignatureList />
      </ScreenContent>
      <ScreenFooter>
        <ButtonRow>
          {SIGNATURE_KINDS.map(kind => (
            <Button
              key={kind}
              variant={kind === 'signature' ? 'primary' : 'secondary'}
              label={t(`signatures.new.${kind}`)}
              onPress={() => navigation.navigate('SignaturePad', { kind })}
            />
          ))}
        </ButtonRow>
      </ScreenFooter>
    </Screen>
  );
}

function SavedSignatureList() {
  const { t } = useTranslation();
  const { signatures, loadSignatures, deleteSignature } = useSavedSignatures();
  const [error, setError] = useState(null);

  const refreshList = useCallback(() => {
    loadSignatures().then(() => setError(null), setError);
  }, [loadSignatures]);
  useFocusEffect(refreshList);

  if (error) {
    return (
      <EmptyState icon="lock-alert-outline" {...describeError(t, error)}>
        <Button variant="secondary" label={t('common.retry')} onPress={refreshList} />
      </EmptyState>
    );
  }
  if (signatures === null) {
    return null;
  }
  if (signatures.length === 0) {
    return (
      <EmptyState
        icon="signature-freehand"
        title={t('signatures.saved.emptyTitle')}
        message={t('signatures.saved.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Notice icon="shield-lock-outline" message={t('signatures.saved.privacy')} />
      {SIGNATURE_KINDS.map(kind => (
        <SignatureSection
          key={kind}
          title={t(`signatures.saved.sections.${kind}`)}
          signatures={signatures.filter(signature => signature.kind === kind)}
          onDelete={deleteSignature}
        />
      ))}
    </>
  );
}

function SignatureSection({ title, signatures, onDelete }) {
  return (
    <>
      {signatures.length > 0 && <SectionTitle>{title}</SectionTitle>}
      {signatures.map((signature, index) => (
        <SavedSignatureCard
          key={signature.id}
          signature={signature}
          number={index + 1}
          onDelete={onDelete}
        />
      ))}
    </>
  );
}
