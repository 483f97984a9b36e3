import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { ItemThumbnail } from '../../components/item-thumbnail';
import { ListGroup } from '../../components/list-group';
import { ListRow } from '../../components/list-row';
import { ScreenFooter } from '../../components/screen';
import { Sheet } from '../../components/sheet';
import { sortSummaries } from '../../model/summaries';
import { selectDocuments } from '../../state/documents-slice';
import { DOCUMENTS } from '../../storage/document-paths';
import { useSaveAsTemplate, useTemplateLimit } from './use-save-as-template';

const RECENT_DOCUMENT_COUNT = 12;

/** A button that makes a template of one of the recent documents, if there are any. */
export function NewTemplateFooter() {
  const { t } = useTranslation();
  const summaries = useSelector(selectDocuments);
  const checkTemplateLimit = useTemplateLimit();
  const saveAsTemplate = useSaveAsTemplate();
  const [isOpen, setIsOpen] = useState(false);
  if (summaries.length === 0) {
    return null;
  }

  function chooseDocument(summary) {
    setIsOpen(false);
    saveAsTemplate(summary);
  }

  const recentSummaries = sortSummaries(summaries, 'newest').slice(0, RECENT_DOCUMENT_COUNT);
  return (
    <ScreenFooter>
      <Button
        icon="plus"
        label={t('templates.create')}
        onPress={() => setIsOpen(checkTemplateLimit())}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('templates.chooseDocument')}>
        <ListGroup
          footnote={summaries.length > RECENT_DOCUMENT_COUNT && t('templates.olderDocuments')}
        >
          {recentSummaries.map(summary => (
            <ListRow
              key={summary.id}
              label={summary.title}
              description={t('common.pageCount', { count: summary.pageCount })}
              leading={
                <ItemThumbnail collection={DOCUMENTS} summary={summary} width={36} height={46} />
              }
              onPress={() => chooseDocument(summary)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </ScreenFooter>
  );
}
