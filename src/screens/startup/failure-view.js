import { EmptyState } from '../../components/empty-state';
import { SaveErrorNotice } from '../../components/save-error-notice';
import { Screen, ScreenContent } from '../../components/screen';
import { WordmarkHeader } from '../home/wordmark-header';

/** Fills the window when no screen can be shown. Its props are those of EmptyState. */
export function FailureView(emptyStateProps) {
  return (
    <Screen>
      <WordmarkHeader />
      <ScreenContent>
        <SaveErrorNotice />
        <EmptyState icon="alert-circle-outline" {...emptyStateProps} />
      </ScreenContent>
    </Screen>
  );
}
