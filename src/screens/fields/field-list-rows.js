import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy';
import { selectFormInputs } from '../../state/editor-inputs';
import { selectPages, selectPlacements } from '../../state/editor-selectors';
import { selectUnsignedSignatureLines } from '../../state/signature-lines';

/** Takes (state, language). Each row has a key and its page, and an input, line, placement or pageNumber. */
export const selectFieldListRows = createSelector(
  [selectPages, selectFormInputs, selectUnsignedSignatureLines, selectPlacements],
  (pages, inputs, lines, placements) => {
    const inputIds = new Set(inputs.map(input => input.id));
    const ownPlacements = placements.filter(({ id, signerId }) => !inputIds.has(id) && !signerId);
    const rowsByPageId = groupBy(
      [
        ...inputs.map(input => ({ key: input.id, pageId: input.locations[0].pageId, input })),
        ...lines.map(line => ({ key: `line-${line.id}`, pageId: line.pageId, line })),
        ...ownPlacements.map(placement => ({
          key: placement.id,
          pageId: placement.pageId,
          placement,
        })),
      ],
      'pageId',
    );
    return pages.flatMap((page, index) => {
      const rows = rowsByPageId[page.id]?.map(row => ({ ...row, page }));
      return rows ? [{ key: page.id, page, pageNumber: index + 1 }, ...rows] : [];
    });
  },
);
