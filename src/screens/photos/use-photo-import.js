import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { useDialogs } from '../../components/dialog-provider';
import { describeError } from '../../i18n/describe-error';
import { useServices } from '../../services/services-context';
import { removeTemporaryPath } from '../../storage/directories';
import { processInOrder } from './process-in-order';

const listFiles = failures => failures.map(failure => failure.file);

function describeSkippedPhotos(t, skippedNumbers, total) {
  if (total === 1) {
    return describeError(t, { code: 'photo-unreadable' });
  }
  const values = { count: skippedNumbers.length, numbers: skippedNumbers.join(', '), total };
  return { title: t('photos.skipped.title', values), message: t('photos.skipped.message', values) };
}

/**
 * Returns importFiles(files, importFile), which runs importFile on each picked file and then removes
 * the files. An unreadable photo is skipped. Any other failure can be retried, because a shot or a
 * scan exists nowhere else.
 */
export function usePhotoImport() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { askConfirmation, runBusyTask, showAlert } = useDialogs();

  /** Resolves with `{ file, error }` for each file that importFile rejects. */
  async function collectFailures(files, importFile) {
    const failures = [];
    await runBusyTask({ title: t('photos.preparing'), canCancel: files.length > 1 }, options =>
      processInOrder(files, options, file =>
        importFile(file).catch(error => failures.push({ file, error })),
      ),
    );
    return failures;
  }

  function confirmDiscard(failures) {
    return askConfirmation({
      title: describeError(t, failures[0].error).title,
      message: t('photos.notAdded', { count: failures.length }),
      cancelLabel: t('common.retry'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
  }

  /** Resolves with the unreadable files. */
  async function importWithRetry(files, importFile) {
    const [unreadableFailures, retryableFailures] = partition(
      await collectFailures(files, importFile),
      ({ error }) => error.code === 'photo-unreadable',
    );
    const unreadableFiles = listFiles(unreadableFailures);
    if (retryableFailures.length === 0 || (await confirmDiscard(retryableFailures))) {
      return unreadableFiles;
    }
    return unreadableFiles.concat(await importWithRetry(listFiles(retryableFailures), importFile));
  }

  return async function importFiles(files, importFile) {
    const unreadableFiles = await importWithRetry(files, importFile);
    if (unreadableFiles.length > 0) {
      const skippedNumbers = unreadableFiles.map(file => files.indexOf(file) + 1);
      showAlert(describeSkippedPhotos(t, skippedNumbers, files.length));
    }
    await Promise.all(files.map(({ path }) => removeTemporaryPath(fileSystem, path)));
  };
}
