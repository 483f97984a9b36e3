import { joiResolver } from '@hookform/resolvers/joi';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { Notice } from '../../components/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { useToast } from '../../components/toast-provider';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { SIGNERS_SCHEMA } from '../../model/signers-schema';
import { listSigners, removeSession, setSigners } from '../../model/signing-session';
import { useServices } from '../../services/services-context';
import { editDraft, selectDraft, undoToDraft } from '../../state/draft-slice';
import { selectRemainingUses } from '../../state/entitlement-slice';
import { selectMyDetails } from '../../state/my-details-slice';
import { selectIsSessionCounted, SIGN_TOGETHER_REQUEST } from '../../state/signing-session';
import { SignatureRuleNotice } from '../tax-forms/signature-rule-notice';
import { SignerFields } from './signer-fields';
import { useSessionGate } from './use-start-session';

export function NamesStep({ draft, onNext }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const checkSessionGate = useSessionGate();
  const ownerName = useSelector(selectMyDetails).name;
  const remainingCount = useSelector(state =>
    selectIsSessionCounted(state) ? Infinity : selectRemainingUses(state, SIGN_TOGETHER_REQUEST),
  );
  const savedSigners = listSigners(draft).map(({ id, name }) => ({ id, name }));
  const form = useForm({
    defaultValues: {
      signers: savedSigners.length > 0 ? savedSigners : [{ name: ownerName }, { name: '' }],
    },
    resolver: joiResolver(SIGNERS_SCHEMA),
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  function closeScreen() {
    allowLeaving();
    navigation.goBack();
  }

  function saveSigners({ signers }) {
    dispatch(editDraft(currentDraft => setSigners(currentDraft, signers)));
    onNext();
  }

  const limitCaption =
    remainingCount === 0
      ? t('together.limit.needsPro')
      : t('together.limit.remaining', { count: remainingCount });
  return (
    <Screen testID="signer-names">
      <Header title={t('together.title')} />
      <ScreenContent>
        <AppText role="heading" variant="display">
          {t('together.names.title')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('together.names.intro')}
        </AppText>
        {remainingCount === 0 && <Notice icon="star-outline" message={t('together.limit.spent')} />}
        <SignerFields form={form} />
        <DeviceLockNotice />
        <SignatureRuleNotice />
        {savedSigners.length > 0 && <RemoveSessionButton onRemoved={closeScreen} />}
      </ScreenContent>
      <ScreenFooter>
        <Button
          testID="confirm-signers"
          label={t('common.continue')}
          caption={Number.isFinite(remainingCount) && limitCaption}
          onPress={() => checkSessionGate() && form.handleSubmit(saveSigners)()}
        />
      </ScreenFooter>
    </Screen>
  );
}

function RemoveSessionButton({ onRemoved }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const draft = useSelector(selectDraft);
  const showToast = useToast();

  function handlePress() {
    dispatch(editDraft(removeSession));
    showToast(t('together.names.sessionRemoved'), {
      label: t('common.undo'),
      onPress: () => dispatch(undoToDraft(draft)),
    });
    onRemoved();
  }

  return (
    <ListGroup>
      <ListRow
        label={t('together.names.removeSession')}
        trailingIcon="trash-can-outline"
        isDestructive
        onPress={handlePress}
      />
    </ListGroup>
  );
}

function DeviceLockNotice() {
  const { t } = useTranslation();
  const { authenticator } = useServices();
  const [hasDeviceLock, setHasDeviceLock] = useState(true);
  useEffect(() => {
    authenticator
      .getCapabilities()
      .then(capabilities => setHasDeviceLock(capabilities.hasDeviceLock));
  }, [authenticator]);
  return hasDeviceLock ? null : (
    <Notice tone="warning" message={t('together.names.noDeviceLock')} />
  );
}
