import { joiResolver } from '@hookform/resolvers/joi';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { useDialogs } from '../../components/dialog-provider';
import { Header } from '../../components/header';
import { Notice } from '../../components/notice';
import { Screen, ScreenContent, ScreenFooter } from '../../components/screen';
import { useToast } from '../../components/toast-provider';
import { useDiscardConfirmation } from '../../components/use-discard-confirmation';
import { formatDateInput } from '../../model/input-parsers';
import { getMyDetailsSchema } from '../../model/my-details-schema';
import { saveMyDetails, selectMyDetails } from '../../state/my-details-slice';
import { AddressFields } from './address-fields';
import { DetailField } from './detail-field';
import { FormSection } from './form-section';
import { BirthDateField, TaxClassificationField } from './tax-fields';

function validateDetails(values, context, options) {
  return joiResolver(getMyDetailsSchema(values.country))(values, context, options);
}

export function MyDetailsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { showError } = useDialogs();
  const details = useSelector(selectMyDetails);
  const form = useForm({
    defaultValues: { ...details, birthDate: formatDateInput(details.birthDate) },
    mode: 'onTouched',
    resolver: validateDetails,
  });
  const allowLeaving = useDiscardConfirmation(form.formState.isDirty);

  async function saveDetails(cleanDetails) {
    try {
      await dispatch(saveMyDetails(cleanDetails));
      showToast(t('details.saved'));
      allowLeaving();
      navigation.goBack();
    } catch (error) {
      showError(error);
    }
  }

  return (
    <Screen testID="my-details-screen">
      <Header title={t('details.title')} />
      <ScreenContent>
        <Notice icon="shield-lock-outline" message={t('details.introduction')} />
        <FormProvider {...form}>
          <FormSection icon="account-outline" title={t('details.sections.contact')}>
            <DetailField name="name" nextName="businessName" />
            <DetailField name="businessName" nextName="email" />
            <DetailField name="email" nextName="phone" />
            <DetailField name="phone" />
          </FormSection>
          <FormSection icon="map-marker-outline" title={t('details.sections.address')}>
            <AddressFields />
          </FormSection>
          <FormSection icon="bank-outline" title={t('details.sections.tax')}>
            <DetailField name="ssn" isSecret />
            <DetailField name="ein" isSecret hint={t('details.einHint')} />
            <TaxClassificationField />
          </FormSection>
          <FormSection icon="earth" title={t('details.sections.foreign')}>
            <DetailField name="citizenship" inputKind="text" nextName="foreignTin" />
            <DetailField name="foreignTin" isSecret nextName="birthDate" />
            <BirthDateField />
          </FormSection>
        </FormProvider>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t('common.save')}
          isBusy={form.formState.isSubmitting}
          onPress={form.handleSubmit(saveDetails)}
        />
      </ScreenFooter>
    </Screen>
  );
}
