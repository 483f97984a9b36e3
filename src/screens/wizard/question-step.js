import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/app-text';
import { Icon } from '../../components/icon';
import { describeLocation } from '../../tax-forms/describe-location';
import { isFieldLocked } from '../../tax-forms/form-source';
import { flattenInputs, isTypedInput, listFieldNames } from '../../tax-forms/questions';
import { SPACING } from '../../theme/tokens';
import { CheckboxInput, ChoiceInput } from './choice-inputs';
import { StepLayout } from './step-layout';
import { TypedInput } from './typed-input';

const COMPONENTS_BY_TYPE = { choice: ChoiceInput, checkbox: CheckboxInput };

export function QuestionStep({ wizard }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { question, questions, stepIndex, formSource } = wizard;
  const inputs = flattenInputs(question.inputs);
  const { errors } = useFormState();
  // A list of options can be longer than the screen, so its error goes beside Next.
  const optionError = inputs
    .filter(input => !isTypedInput(input))
    .map(input => errors[input.key])
    .find(Boolean);
  // Fixed for the step, so that the inputs do not move when the user changes one.
  const [isPrefilled] = useState(
    inputs.some(input => input.isDefault && input.detailKey && !input.defaultKey),
  );
  const captionParts = [
    t('wizard.questionNumber', { number: stepIndex + 1, total: questions.length }),
    describeLocation(t, language, question),
    question.isRepeated && question.labelPrefix[language],
    inputs.every(input => input.type === 'choice' && !input.isRequired) && t('wizard.optional'),
  ];
  const isLocked = input =>
    Boolean(formSource && input.value) &&
    listFieldNames(input).some(name => isFieldLocked(formSource, name));

  return (
    <StepLayout
      caption={captionParts.filter(Boolean).join(' · ')}
      title={question.title[language]}
      help={question.help[language]}
      error={optionError && t(optionError.message)}
      nextLabel={t('common.next')}
      onBack={stepIndex > 0 ? wizard.showPreviousStep : undefined}
      onNext={wizard.showNextStep}
    >
      {isPrefilled && <PrefillNote />}
      {inputs.map((input, index) => {
        const Input = COMPONENTS_BY_TYPE[input.type] ?? TypedInput;
        return (
          <Input
            key={input.key}
            input={input}
            isLocked={isLocked(input)}
            nextKey={inputs.slice(index + 1).find(isTypedInput)?.key}
          />
        );
      })}
    </StepLayout>
  );
}

function PrefillNote() {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon name="card-account-details-outline" size={18} color="textSecondary" />
      <AppText variant="caption" weight="medium" color="textSecondary" style={styles.noteText}>
        {t('wizard.prefilled')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginHorizontal: SPACING.xs,
  },
  noteText: { flex: 1 },
});
