import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Header, HeaderCloseButton, HeaderIconButton } from '../../components/header';
import { Screen } from '../../components/screen';
import { useSwipeBackDisabled } from '../../components/use-swipe-back-disabled';
import { useServices } from '../../services/services-context';
import { selectViewportCenter } from '../../state/editor-slice';
import { FieldList } from './field-list';
import { FieldPreview } from './field-preview';
import { KeepFooter } from './keep-footer';
import { NothingFound } from './nothing-found';
import { SearchStatus } from './search-status';
import { useFieldSearch } from './use-field-search';

/** Previews the fields found in the open document. Nothing enters the draft until they are kept. */
export function DetectFieldsScreen() {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [visiblePageId, setVisiblePageId] = useState(useSelector(selectViewportCenter)?.pageId);
  const [removedIds, setRemovedIds] = useState([]);
  const [isListShown, setIsListShown] = useState(false);
  const search = useFieldSearch(visiblePageId);
  const { placements, status } = search;
  useSwipeBackDisabled();

  if (status === 'complete' && placements.length === 0) {
    return (
      <Screen testID="detect-fields">
        <Header title={t('detection.title')} left={<HeaderCloseButton />} />
        <NothingFound error={search.errors[0]} onRetry={search.resumeSearch} />
      </Screen>
    );
  }

  function toggleField(id) {
    haptics.triggerFeedback('select');
    setRemovedIds(ids => xor(ids, [id]));
  }

  const fieldProps = { placements, removedIds, onToggle: toggleField };
  const viewButton = (
    <HeaderIconButton
      icon={isListShown ? 'file-document-outline' : 'format-list-checks'}
      label={t(isListShown ? 'detection.showPages' : 'detection.showList')}
      onPress={() => setIsListShown(!isListShown)}
    />
  );
  return (
    <Screen testID="detect-fields">
      <Header title={t('detection.title')} left={<HeaderCloseButton />} right={viewButton} />
      <SearchStatus
        search={search}
        hint={t(isListShown ? 'detection.listHint' : 'detection.pageHint')}
      />
      {isListShown ? (
        <FieldList {...fieldProps} />
      ) : (
        <FieldPreview
          {...fieldProps}
          visiblePageId={visiblePageId}
          onPageChange={setVisiblePageId}
        />
      )}
      <KeepFooter
        placements={placements.filter(({ id }) => !removedIds.includes(id))}
        isSearching={status === 'searching'}
        visiblePageId={visiblePageId}
      />
    </Screen>
  );
}
