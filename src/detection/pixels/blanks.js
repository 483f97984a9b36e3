// A blank is a box of the mask that can be filled, with its `type`: 'text' or 'checkbox'.
import sortBy from 'lodash/sortBy';
import { areOverlapping, getHeight, getOverlapHeight, getOverlapWidth, getWidth } from '../box';
import { listCaptionsInCell, listCaptionsUnderLine, splitAtCaptions } from './captions';
import { createCheckBox, findOutlineBlanks } from './check-boxes';
import { countCombCells, mergeCombCells } from './combs';
import { classifySpan, isShaded } from './span-kinds';
import { listSpans } from './spans';

// From the surest kind to the least sure, which gives way where two overlap.
const KINDS = ['comb', 'cell', 'line', 'separator', 'under-caption', 'beside-label'];
const LINE_HEIGHT_PIXELS = 22;
const EDGE_TOLERANCE_PIXELS = 8;
const MAX_LEADER_GAP_PIXELS = 75;

const isNear = (first, second) => Math.abs(first - second) <= EDGE_TOLERANCE_PIXELS;
const isSameColumn = (first, second) =>
  isNear(first.left, second.left) && isNear(first.right, second.right);

function isFollowedByBlank(box, blanks) {
  return blanks.some(
    blank =>
      getOverlapHeight(blank, box) > EDGE_TOLERANCE_PIXELS &&
      blank.left > box.left &&
      blank.left - box.right <= MAX_LEADER_GAP_PIXELS,
  );
}

function isColumnHeading(span, blanks) {
  const isCellBelow = blank =>
    ['comb', 'cell'].includes(blank.kind) &&
    isNear(blank.top, span.bottom) &&
    getOverlapWidth(blank, span) > getWidth(span) / 2;
  return blanks.some(isCellBelow);
}

/** Judges a span by the blanks that are already accepted. */
function isFillable(mask, span, blanks) {
  const containsBlank = () => blanks.some(blank => areOverlapping(blank, span));
  switch (span.kind) {
    case 'cell':
      // Among white cells, a shaded one is blocked.
      return (
        !isShaded(mask, span.blank) ||
        !blanks.some(blank => isSameColumn(blank, span) && !isShaded(mask, blank))
      );
    case 'line':
      // Dots that lead to a box are not the place to write.
      return (
        !span.rule.isDotted ||
        !isFollowedByBlank(
          getFieldBox(span),
          blanks.filter(blank => !blank.isDotted),
        )
      );
    case 'separator':
      return (
        span.captions.length > 1 ||
        blanks.some(
          blank =>
            blank.kind === 'line' &&
            isSameColumn(blank, span) &&
            blank.ruleAbove === span.rule &&
            blank.top - span.bottom < LINE_HEIGHT_PIXELS,
        )
      );
    case 'under-caption':
      return !containsBlank() && !isColumnHeading(span, blanks);
    case 'beside-label':
      return (
        !containsBlank() &&
        !isColumnHeading(span, blanks) &&
        !isFollowedByBlank(
          span,
          blanks.filter(blank => blank.kind !== span.kind),
        )
      );
    default:
      return true;
  }
}

/** A blank with no borders beside it is as tall as one line of handwriting. */
function getFieldBox({ kind, blank, leftBorderHeight, rightBorderHeight }) {
  const borderHeight = kind === 'line' ? 0 : Math.max(leftBorderHeight, rightBorderHeight);
  const height = Math.min(getHeight(blank), Math.max(borderHeight, LINE_HEIGHT_PIXELS));
  return { ...blank, top: blank.bottom - height };
}

function listCaptions(mask, span, kind, rules) {
  if (kind === 'line' || kind === 'separator') {
    return listCaptionsUnderLine(mask, span, rules);
  }
  return kind === 'under-caption' ? listCaptionsInCell(mask, span) : [];
}

async function findCandidateSpans(mask, rules, task) {
  const candidates = [];
  await task.forEach(rules, (_, ruleIndex) => {
    for (const span of mergeCombCells(
      listSpans(mask, rules, ruleIndex).filter(({ blank }) => blank),
    )) {
      const kind = classifySpan(mask, span);
      if (kind) {
        candidates.push({ ...span, kind, captions: listCaptions(mask, span, kind, rules) });
      }
    }
  });
  return sortBy(candidates, [
    span => KINDS.indexOf(span.kind),
    'rule.isDotted',
    span => isShaded(mask, span.blank),
  ]);
}

function createBlanks(span) {
  const { kind, rule, ruleAbove } = span;
  if (kind === 'cell' && span.isCheckColumn) {
    return [{ ...createCheckBox(span.blank, getWidth(span.blank)), kind }];
  }
  const blank = {
    ...getFieldBox(span),
    type: 'text',
    kind,
    ruleAbove,
    isDotted: rule.isDotted,
    combCellCount: countCombCells(span),
  };
  return splitAtCaptions(blank, span.captions);
}

export async function findBlanks(mask, rules, task) {
  const blanks = await findOutlineBlanks(mask, rules, task);
  await task.forEach(await findCandidateSpans(mask, rules, task), span => {
    const box = getFieldBox(span);
    if (!blanks.some(blank => areOverlapping(blank, box)) && isFillable(mask, span, blanks)) {
      blanks.push(...createBlanks(span));
    }
  });
  return blanks;
}
