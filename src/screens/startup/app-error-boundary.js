import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Button } from '../../components/button';
import { closeDocument } from '../../state/open-document';
import { FailureView } from './failure-view';
import { useSaveTriggers } from './use-save-triggers';

/** Keeps drafts saved, and after a rendering error offers to mount children again. */
export function AppErrorBoundary({ children }) {
  const dispatch = useDispatch();
  useSaveTriggers();
  return (
    <ErrorBoundary FallbackComponent={RenderFailure} onError={() => dispatch(closeDocument())}>
      {children}
    </ErrorBoundary>
  );
}

function RenderFailure({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <FailureView title={t('home.renderFailure.title')} message={t('home.renderFailure.message')}>
      <Button label={t('home.renderFailure.action')} onPress={() => resetErrorBoundary()} />
    </FailureView>
  );
}
