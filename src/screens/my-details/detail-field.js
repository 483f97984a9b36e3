import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INPUT_PROPS } from '../../components/input-props';
import { TextField } from '../../components/text-field';

/** The input of one detail. The return key moves to nextName; a change revalidates dependentNames. */
export function DetailField({
  name,
  nextName,
  dependentNames,
  inputKind = name,
  ...textFieldProps
}) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name, rules: { deps: dependentNames } });
  return (
    <TextField
      ref={field.ref}
      label={t(`details.labels.${name}`)}
      value={field.value}
      error={fieldState.error && t(fieldState.error.message)}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...INPUT_PROPS[inputKind]}
      {...textFieldProps}
    />
  );
}
