import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { ProgressBar } from '../../components/progress-bar';
import { analyzeAllPages } from '../../state/page-analysis';

/** Reads every page for labels and signature lines, and calls onFinish when that has ended. */
export function AnalysisProgress({ onFinish }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showError } = useDialogs();
  const [fraction, setFraction] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = ({ current, total }) => setFraction(current / total);
    dispatch(analyzeAllPages({ signal, onProgress }))
      .catch(error => !signal.aborted && showError(error))
      .then(() => !signal.aborted && onFinish());
    return () => controller.abort();
  }, [dispatch, showError, onFinish]);

  return <ProgressBar label={t('editor.fields.analyzing')} fraction={fraction} />;
}
