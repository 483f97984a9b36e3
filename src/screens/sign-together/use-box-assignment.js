import { useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { findTappedBox } from '../../canvas/find-tapped-box';
import {
  addBoxAtPoint,
  addInitialsToEveryPage,
  assignLine,
  hasInitialsOnEveryPage,
  removeBox,
  removeInitials,
} from '../../model/box-assignment';
import { getRegionDateFormat } from '../../model/date-formats';
import { findPlacement } from '../../model/placements';
import { getLineBox } from '../../model/signature-lines';
import { useServices } from '../../services/services-context';
import { editDraft } from '../../state/draft-slice';
import { selectOpenDocument } from '../../state/open-document-slice';
import { selectPrintedRules } from '../../state/page-analysis-slice';
import {
  selectPlacementsByLineId,
  selectUnsignedSignatureLines,
} from '../../state/signature-lines';
import { selectFormDateFormat } from '../../state/tax-form-selectors';

/** Returns the edits with which the owner gives boxes to a signer and takes them away. */
export function useBoxAssignment(draft, signerId) {
  const store = useStore();
  const { haptics, localeProvider } = useServices();
  const { sources } = useSelector(selectOpenDocument);
  const freeLines = useSelector(selectUnsignedSignatureLines);
  const placementsByLineId = useSelector(selectPlacementsByLineId);
  const [selectedBoxId, setSelectedBoxId] = useState(null);
  const selectedBox = findPlacement(draft, selectedBoxId);
  const isEveryPageInitialed = hasInitialsOnEveryPage(draft, signerId);

  const getDateFormat = pageId =>
    selectFormDateFormat(store.getState(), pageId) ??
    getRegionDateFormat(localeProvider.getLocale());

  function applyDraft(nextDraft) {
    store.dispatch(editDraft(() => nextDraft));
    haptics.triggerFeedback('select');
  }

  /** Gives line to the signer, also if another signer has it, or frees it if it is theirs. */
  function toggleLine(line) {
    const box = placementsByLineId[line.id];
    const freedDraft = box ? removeBox(draft, box.id) : draft;
    const assignment = { signerId, line, sources, dateFormat: getDateFormat(line.pageId) };
    applyDraft(box?.signerId === signerId ? freedDraft : assignLine(freedDraft, assignment));
  }

  /** Selects the box under tap, or else deselects, assigns the line under it or adds a box of kind. */
  function selectOrAddBox(tap, kind) {
    const signerBoxes = draft.placements.filter(placement => placement.signerId !== null);
    const lineBoxes = freeLines.map(line => ({ ...getLineBox(line), pageId: line.pageId, line }));
    const tappedBox = findTappedBox([...signerBoxes, ...lineBoxes], tap);
    if (tappedBox?.signerId) {
      setSelectedBoxId(tappedBox.id);
    } else if (selectedBox) {
      setSelectedBoxId(null);
    } else if (tappedBox && kind !== 'date') {
      toggleLine(tappedBox.line);
    } else {
      const rules = selectPrintedRules(store.getState(), tap.pageId);
      applyDraft(
        addBoxAtPoint(draft, {
          rules,
          signerId,
          kind,
          point: tap,
          dateFormat: getDateFormat(tap.pageId),
        }),
      );
    }
  }

  function toggleInitials() {
    applyDraft((isEveryPageInitialed ? removeInitials : addInitialsToEveryPage)(draft, signerId));
  }

  return {
    selectedBox,
    isEveryPageInitialed,
    selectOrAddBox,
    removeSelectedBox: () => applyDraft(removeBox(draft, selectedBoxId)),
    toggleLine,
    toggleInitials,
  };
}
