import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/empty-state';
import { ScreenContent } from '../../components/screen';
import { describeError } from '../../i18n/describe-error';
import { selectPlacements, selectWidgetsByPageId } from '../../state/editor-selectors';

const selectHasFields = state =>
  selectPlacements(state).some(({ kind }) => kind === 'detected') ||
  Object.values(selectWidgetsByPageId(state)).some(widgets => widgets.length > 0);

/** Explains a search that ended with no fields. error is why a page could not be read, if any. */
export function NothingFound({ error, onRetry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reasonKey = useSelector(selectHasFields)
    ? 'detection.nothingNew'
    : 'detection.nothingFound';
  return (
    <ScreenContent>
      {error ? (
        <EmptyState icon="alert-circle-outline" {...describeError(t, error)}>
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="text-search"
          title={t(`${reasonKey}.title`)}
          message={t(`${reasonKey}.message`)}
        >
          <Button label={t('detection.backToDocument')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </ScreenContent>
  );
}
