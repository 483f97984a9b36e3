// Filling and emptying a signer's boxes. A filled box takes the size of its content, and keeps its
// own frame in emptyBox.
import { getPage } from './pages';
import { addSignature, DEFAULT_FONT_SIZE_POINTS, INK_COLORS, setPlacements } from './placements';
import { describeDate } from './signing-dates';
import { fitSignatureToLine, pickBox, sortInReadingOrder } from './signing-geometry';

const EMPTY_DATE = { content: '', date: null, fontSize: DEFAULT_FONT_SIZE_POINTS };
const EMPTY_SIGNATURE = { signatureId: null, color: INK_COLORS.black };

export const getEmptyContent = kind => (kind === 'date' ? EMPTY_DATE : EMPTY_SIGNATURE);

export const isBoxFilled = box => Boolean(box.kind === 'date' ? box.content : box.signatureId);

/** Returns a signer's signature and initials boxes in reading order. Dates fill themselves. */
export function listBoxesToSign(draft, signerId) {
  const boxes = draft.placements.filter(box => box.signerId === signerId && box.kind !== 'date');
  return sortInReadingOrder(boxes, draft.pages);
}

function mapSignerBoxes(draft, signerId, updateBox) {
  return setPlacements(
    draft,
    draft.placements.map(box => (box.signerId === signerId ? updateBox(box) : box)),
  );
}

/** Puts signature in the signer's empty box boxId, and the date in each of their empty date boxes. */
export function fillBox(draft, { signerId, boxId, signature, dateContext }) {
  return mapSignerBoxes(addSignature(draft, signature), signerId, box => {
    if (isBoxFilled(box) || (box.id !== boxId && box.kind !== 'date')) {
      return box;
    }
    const content =
      box.kind === 'date'
        ? describeDate({ box, dateFormat: box.dateFormat }, dateContext)
        : {
            signatureId: signature.id,
            color: signature.color,
            ...fitSignatureToLine(signature, box, getPage(draft, box.pageId)),
          };
    return { ...box, ...content, emptyBox: pickBox(box) };
  });
}

export function emptyBoxes(draft, signerId) {
  return mapSignerBoxes(draft, signerId, ({ emptyBox, ...box }) => ({
    ...box,
    ...emptyBox,
    ...getEmptyContent(box.kind),
  }));
}
