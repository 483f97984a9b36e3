import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/notice';
import { OptionCard } from '../../components/option-card';
import { getChosenOption } from '../../tax-forms/questions';
import { SPACING } from '../../theme/tokens';

export function ChoiceInput({ input, isLocked }) {
  const { i18n } = useTranslation();
  const { field } = useController({ name: input.key });
  const warning = getChosenOption(input)?.warning;

  function chooseOption({ value }) {
    const isDeselection = value === input.value && !input.isRequired;
    field.onChange(isDeselection ? '' : value);
  }

  return (
    <View role="radiogroup" aria-label={input.label[i18n.language]} style={styles.group}>
      {input.options.map(option => (
        <OptionCard
          key={option.value}
          label={option.label[i18n.language]}
          description={option.description?.[i18n.language]}
          isSelected={option.value === input.value}
          isDisabled={isLocked}
          onPress={() => chooseOption(option)}
        />
      ))}
      {warning && <Notice tone="warning" message={warning[i18n.language]} />}
    </View>
  );
}

export function CheckboxInput({ input, isLocked }) {
  const { i18n } = useTranslation();
  const { field } = useController({ name: input.key });
  return (
    <OptionCard
      role="checkbox"
      label={input.label[i18n.language]}
      isSelected={input.value}
      isDisabled={isLocked}
      onPress={() => field.onChange(!input.value)}
    />
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
});
