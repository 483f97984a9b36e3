import debounce from 'lodash/debounce';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import { useAppStateListener } from '../../components/use-app-state-listener';
import { useServices } from '../../services/services-context';
import { selectOpenDocument } from '../../state/open-document-slice';
import {
  readWizardProgress,
  removeWizardProgress,
  writeWizardProgress,
} from '../../storage/wizard-repository';

const SAVE_DELAY_MS = 500;
const NO_PROGRESS = { stepId: null, answers: {} };

/**
 * Reads and writes a wizard's unfinished answers. initialProgress is undefined until they are read.
 * saveProgress is debounced, and is flushed when the screen closes or the app leaves the foreground.
 */
export function useStoredProgress({ formId, sourceId }) {
  const services = useServices();
  const store = useStore();
  const [wizard] = useState(() => ({
    formId,
    sourceId,
    documentId: selectOpenDocument(store.getState()).documentId,
  }));
  const [readResult, setReadResult] = useState({});
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  const readProgress = useCallback(() => {
    readWizardProgress(services, wizard).then(
      progress => setReadResult({ initialProgress: progress ?? NO_PROGRESS }),
      readError => setReadResult({ readError }),
    );
  }, [services, wizard]);

  const saveProgress = useMemo(() => {
    const writeProgress = progress =>
      writeWizardProgress(services, wizard, progress).then(
        () => setHasSaveFailed(false),
        () => setHasSaveFailed(true),
      );
    return debounce(writeProgress, SAVE_DELAY_MS);
  }, [services, wizard]);

  useEffect(readProgress, [readProgress]);
  useEffect(
    () => () => {
      saveProgress.flush();
    },
    [saveProgress],
  );
  useAppStateListener(saveProgress.flush);

  function removeProgress() {
    saveProgress.cancel();
    return removeWizardProgress(services, wizard);
  }

  function restartWizard() {
    setReadResult({});
    removeProgress().then(readProgress, readError => setReadResult({ readError }));
  }

  return {
    ...readResult,
    hasSaveFailed,
    readProgress,
    restartWizard,
    saveProgress,
    removeProgress,
  };
}
