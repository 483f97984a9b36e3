import { createSelector } from '@reduxjs/toolkit';
import { namesOtherParty } from '../detection/other-parties';
import {
  listFieldLines,
  listPlacementLines,
  matchPlacementsToLines,
  mergeSignatureLines,
} from '../model/signature-lines';
import { selectPages, selectPlacements } from './editor-selectors';
import { selectOpenDocument } from './open-document-slice';
import { selectPrintedSignatureLines } from './page-analysis-slice';
import { selectTaxSignatureLines } from './tax-form-selectors';

const selectFieldLines = createSelector(
  [selectPages, state => selectOpenDocument(state).sources],
  (pages, sources) =>
    listFieldLines(pages, sources).map(line => ({
      ...line,
      isForOtherParty: namesOtherParty(line.label ?? '', []),
    })),
);

/** Returns the open document's known signature lines, in reading order. */
export const selectSignatureLines = createSelector(
  [
    selectPages,
    selectPlacements,
    selectTaxSignatureLines,
    selectFieldLines,
    selectPrintedSignatureLines,
  ],
  (pages, placements, taxLines, fieldLines, printedLines) =>
    mergeSignatureLines({
      pages,
      taxLines,
      otherLines: [...fieldLines, ...listPlacementLines(placements), ...printedLines],
    }),
);

export const selectPlacementsByLineId = createSelector(
  [selectSignatureLines, selectPlacements],
  matchPlacementsToLines,
);

/** Returns the lines that have neither a signature nor a Sign together signer's box. */
export const selectUnsignedSignatureLines = createSelector(
  [selectSignatureLines, selectPlacementsByLineId],
  (lines, placementsByLineId) => lines.filter(line => !placementsByLineId[line.id]),
);
