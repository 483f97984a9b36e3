import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';
import { TextField } from './text-field';

const MAX_TEXT_LENGTH = 120;

/** Calls onResult with the trimmed, non-empty text, or with null on cancellation. */
export function PromptDialog({ title, message, label, initialValue = '', confirmLabel, onResult }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const isEmpty = text.trim() === '';

  function submitText() {
    if (!isEmpty) {
      onResult(text.trim().normalize('NFC'));
    }
  }

  return (
    <Dialog title={title} message={message} onDismiss={() => onResult(null)}>
      <TextField
        label={label}
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitText}
        maxLength={MAX_TEXT_LENGTH}
        enterKeyHint="done"
        autoCorrect={false}
        autoFocus
        selectTextOnFocus
      />
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onResult(null)} />
        <Button
          label={confirmLabel ?? t('common.save')}
          isDisabled={isEmpty}
          onPress={submitText}
        />
      </ButtonRow>
    </Dialog>
  );
}
