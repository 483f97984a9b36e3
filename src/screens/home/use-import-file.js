import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useServices } from '../../services/services-context';
import { importDocument } from '../../state/import-document';
import { removeTemporaryPath } from '../../storage/directories';

/**
 * Returns importFile({ path, name }), which imports a temporary file and removes it. It resolves
 * with the document's id, or with undefined after a cancellation or a refusal, which it explains.
 */
export function useImportFile() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { fileSystem } = useServices();
  const { runBusyTask } = useDialogs();

  return function importFile({ path, name }) {
    return runBusyTask({ title: t('home.opening'), canCancel: true }, options =>
      dispatch(importDocument({ path, name, ...options })).finally(() =>
        removeTemporaryPath(fileSystem, path),
      ),
    );
  };
}
