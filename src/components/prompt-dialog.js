import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { normalizeLine } from '../model/text-normalization';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { TextField } from './text-field';

const MAX_TEXT_LENGTH = 120;

/** Calls onResult with the trimmed, non-empty text, or with null on cancellation. */
export function PromptDialog({ title, message, label, initialValue = '', confirmLabel, onResult }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const line = normalizeLine(text);
  const isTooLong = line.length > MAX_TEXT_LENGTH;
  const isValid = line !== '' && !isTooLong;

  function submitText() {
    if (isValid) {
      onResult(line);
    }
  }

  return (
    <Dialog title={title} message={message} onDismiss={() => onResult(null)}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        error={isTooLong && t('common.tooLong', { maxLength: MAX_TEXT_LENGTH })}
        enterKeyHint="done"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onResult(null)} />
        <Button
          label={confirmLabel ?? t('common.save')}
          isDisabled={!isValid}
          onPress={submitText}
        />
      </ButtonRow>
    </Dialog>
  );
}
