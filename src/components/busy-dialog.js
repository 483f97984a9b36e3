import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../theme/theme-context';
import { Button } from './button';
import { Dialog } from './dialog';
import { ProgressBar } from './progress-bar';
import { BUSY_DELAY_MS } from '../theme/tokens';

/** Blocks touches at once, and becomes visible only if the work lasts. */
export function BusyDialog({ title, progress, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Dialog
      title={title}
      message={progress && progress.unit !== 'bytes' && t('common.pageProgress', progress)}
      delayMs={BUSY_DELAY_MS}
      onDismiss={() => onCancel?.()}
    >
      {progress ? (
        <ProgressBar label={title} fraction={progress.current / progress.total} />
      ) : (
        <ActivityIndicator size="large" color={colors.accent} />
      )}
      {onCancel && <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    </Dialog>
  );
}
