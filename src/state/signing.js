import { getRegionDateFormat, getToday } from '../model/date-formats';
import { signAtPoint, signLines } from '../model/signing';
import { getBoxBounds, resizeBox } from '../page-layout/box-geometry';
import { editDraft, selectDraft } from './draft-slice';
import { placementSelected, revealRequested } from './editor-slice';
import { selectInsertionTarget } from './insertion-target';
import { selectOpenDocument } from './open-document-slice';
import { selectUnsignedSignatureLines } from './signature-lines';

// The page below a new signature is revealed too, so that the toast does not cover the signature.
const TOAST_CLEARANCE_POINTS = 120;

/** Returns today's dateContext, as model/signing-dates.js defines it. */
export function createDateContext({ localeProvider }, language) {
  return {
    date: getToday(),
    dateFormat: getRegionDateFormat(localeProvider.getLocale()),
    language,
  };
}

/** Returns where a signature goes: on lineId, on all lines but the excluded ones, or in view. */
export function createSigningTarget(lineId) {
  return { lineId, appliesToAll: false, excludedLineIds: [] };
}

/** Returns the lines that "Apply to all" offers. Another party's is one only if it was tapped. */
export function listApplicableLines(unsignedLines, { kind, lineId }) {
  return unsignedLines.filter(
    line => line.id === lineId || (line.kind === kind && !line.isForOtherParty),
  );
}

function selectTargetLines(state, kind, { lineId, appliesToAll, excludedLineIds }) {
  return listApplicableLines(selectUnsignedSignatureLines(state), { kind, lineId }).filter(line =>
    appliesToAll ? !excludedLineIds.includes(line.id) : line.id === lineId,
  );
}

function getRectToReveal(placement) {
  const { width, height } = placement;
  return getBoxBounds(resizeBox(placement, { width, height: height + TOAST_CLEARANCE_POINTS }));
}

/**
 * Signs target as one undo step, then selects and reveals the signature. Returns
 * `{ placements, isDated }`, or null if the draft may not change.
 */
export function placeSignature({ signature, target, language }) {
  return (dispatch, getState, services) => {
    const state = getState();
    const lines = selectTargetLines(state, signature.kind, target);
    const { draft, placements, isDated } =
      lines.length > 0
        ? signLines(selectDraft(state), {
            signature,
            lines,
            sources: selectOpenDocument(state).sources,
            dateContext: createDateContext(services, language),
          })
        : signAtPoint(selectDraft(state), { signature, ...selectInsertionTarget(state) });
    if (!dispatch(editDraft(() => draft))) {
      return null;
    }

    const placement =
      placements[lines.findIndex(line => line.id === target.lineId)] ?? placements[0];
    dispatch(placementSelected(placement.id));
    dispatch(revealRequested({ pageId: placement.pageId, rect: getRectToReveal(placement) }));
    services.haptics.triggerFeedback('success');
    return { placements, isDated };
  };
}
