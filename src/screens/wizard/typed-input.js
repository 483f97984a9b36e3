import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { INPUT_PROPS } from '../../components/input-props';
import { TextField } from '../../components/text-field';
import { findUnsupportedCharacters } from '../../fonts/page-font-metrics';
import { formatDate } from '../../model/date-formats';
import { parseDate } from '../../model/input-parsers';
import { isTinInput } from '../../tax-forms/questions';

const PROPS_BY_TYPE = {
  ...INPUT_PROPS,
  itin: INPUT_PROPS.ssn,
  // Like a date, this needs a keyboard with a dash.
  tin: INPUT_PROPS.date,
  periods: INPUT_PROPS.date,
  count: { inputMode: 'numeric' },
  percent: { inputMode: 'decimal' },
  multiline: {
    ...INPUT_PROPS.text,
    multiline: true,
    rows: 4,
    textAlignVertical: 'top',
    enterKeyHint: 'enter',
    submitBehavior: 'newline',
  },
};

function getHint(t, language, input) {
  // The date in words shows when the day was typed before the month.
  const isoDate = input.type === 'date' && parseDate(input.value);
  if (isoDate) {
    return formatDate(isoDate, 'PPP', language);
  }
  return input.example && t('wizard.example', { example: input.example });
}

/** The return key moves to the input with nextKey. */
export function TypedInput({ input, isLocked, nextKey }) {
  const { t, i18n } = useTranslation();
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name: input.key });
  const describeProblem = ({ message }) =>
    t(message, { characters: findUnsupportedCharacters(input.value).join(' ') });
  const placeholders = [
    input.type === 'date' && t('details.datePlaceholder'),
    !input.isRequired && t('wizard.optional'),
  ];

  return (
    <TextField
      ref={field.ref}
      label={input.label[i18n.language]}
      value={input.value}
      placeholder={placeholders.filter(Boolean).join(' · ')}
      hint={isLocked ? t('wizard.locked') : getHint(t, i18n.language, input)}
      error={fieldState.error && describeProblem(fieldState.error)}
      isSecret={isTinInput(input)}
      readOnly={isLocked}
      onChangeText={field.onChange}
      enterKeyHint={nextKey ? 'next' : 'done'}
      submitBehavior={nextKey ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextKey && setFocus(nextKey)}
      {...PROPS_BY_TYPE[input.type]}
    />
  );
}
