import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { Dialog } from './dialog';

/** Calls onResult(true) on confirmation and onResult(false) otherwise. */
export function MessageDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  canCancel,
  isDestructive,
  onResult,
}) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} message={message} onDismiss={() => onResult(false)}>
      <ButtonRow>
        {canCancel && (
          <Button
            variant="secondary"
            label={cancelLabel ?? t('common.cancel')}
            onPress={() => onResult(false)}
          />
        )}
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel ?? t('common.ok')}
          onPress={() => onResult(true)}
        />
      </ButtonRow>
    </Dialog>
  );
}
