import { joiResolver } from '@hookform/resolvers/joi';
import { useEffect, useState } from 'react';
import { useController, useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Header } from '../../components/header';
import { IconButton } from '../../components/icon-button';
import { Notice } from '../../components/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { TextField } from '../../components/text-field';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { MAX_SIGNER_NAME_LENGTH, SIGNERS_SCHEMA } from '../../model/signers-schema';
import {
  listSigners,
  MAX_SIGNER_COUNT,
  MIN_SIGNER_COUNT,
  setSigners,
} from '../../model/signing-session';
import { useServices } from '../../services/services-context';
import { editDraft } from '../../state/draft-slice';
import { selectRemainingUses } from '../../state/entitlement-slice';
import { selectMyDetails } from '../../state/my-details-slice';
import { selectIsSessionCounted, SIGN_TOGETHER_REQUEST } from '../../state/signing-session';
import { SPACING } from '../../theme/tokens';
import { SignatureRuleNotice } from '../tax-forms/signature-rule-notice';
import { useSessionGate } from './use-start-session';

export function NamesStep({ draft, onNext }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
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
  useDiscardConfirmation(form.formState.isDirty);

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

function SignerFields({ form: { control, setFocus } }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'signers', keyName: 'key' });
  return (
    <>
      {fields.map(({ key }, index) => (
        <View key={key} style={styles.row}>
          <SignerField
            control={control}
            index={index}
            onNext={
              index < fields.length - 1 ? () => setFocus(`signers.${index + 1}.name`) : undefined
            }
          />
          {fields.length > MIN_SIGNER_COUNT && (
            <IconButton
              icon="minus-circle-outline"
              color="danger"
              label={t('together.names.remove', { number: index + 1 })}
              onPress={() => remove(index)}
              style={styles.removeButton}
            />
          )}
        </View>
      ))}
      {fields.length < MAX_SIGNER_COUNT && (
        <Button
          variant="text"
          icon="account-plus-outline"
          label={t('together.names.add')}
          onPress={() => append({ name: '' })}
        />
      )}
    </>
  );
}

function SignerField({ control, index, onNext }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: `signers.${index}.name` });
  return (
    <TextField
      ref={field.ref}
      label={t('together.names.label', { number: index + 1 })}
      value={field.value}
      error={fieldState.error && t(fieldState.error.message)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      onSubmitEditing={onNext}
      enterKeyHint={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_SIGNER_NAME_LENGTH}
      style={styles.field}
    />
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  field: { flex: 1 },
  removeButton: { marginTop: SPACING.xl },
});
