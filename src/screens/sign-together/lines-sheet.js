import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/button';
import { ListGroup } from '../../components/list-group';
import { Notice } from '../../components/notice';
import { Sheet } from '../../components/sheet';
import { selectPlacementsByLineId, selectSignatureLines } from '../../state/signature-lines';
import { LineRow } from '../signing/line-row';
import { describeLineSearch, useLineSearch } from '../signing/use-line-search';

/** Lists the lines that can be given to signer. It searches for them also while it is closed. */
export function LinesSheet({ isOpen, onClose, signer, signers, onToggleLine }) {
  const { t } = useTranslation();
  const search = useLineSearch();
  const placementsByLineId = useSelector(selectPlacementsByLineId);
  const lines = useSelector(selectSignatureLines).filter(
    line => !placementsByLineId[line.id]?.signatureId,
  );

  function renderLine(line) {
    const assignee = signers.find(({ id }) => id === placementsByLineId[line.id]?.signerId);
    return (
      <LineRow
        key={line.id}
        line={line}
        assigneeName={assignee?.name}
        isChecked={assignee === signer}
        onPress={() => onToggleLine(line)}
      />
    );
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('together.boxes.linesTitle', { name: signer.name })}
      subtitle={describeLineSearch(t, search, lines.length)}
    >
      {lines.length > 0 && <ListGroup>{lines.map(renderLine)}</ListGroup>}
      {lines.length === 0 && !search.isSearching && (
        <Notice icon="gesture-tap" message={t('together.boxes.noLines')} />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
