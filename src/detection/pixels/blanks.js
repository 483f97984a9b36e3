// A blank is a box of the mask that can be filled, with its `type`: 'text' or 'checkbox'. One that
// rests on a rule also has its `span`, and `needsLabel` if only the PDF's text can confirm it.
import sortBy from 'lodash/sortBy';
import { areOverlapping, getHeight, getOverlapHeight, getOverlapWidth, getWidth } from '../box';
import { listCaptionsInCell, listCaptionsUnderLine } from './captions';
import { createCheckBox, findOutlineBlanks } from './check-boxes';
import { countCombCells, mergeCombCells } from './combs';
import { classifySpan } from './span-kinds';
import { listSpans } from './spans';
import { isShaded, isTopOfTable } from './surroundings';

// In descending order of confidence. Where two spans overlap, the later kind is dropped.
const KINDS = ['comb', 'cell', 'line', 'under-caption', 'beside-label', 'separator'];
const LINE_HEIGHT_PIXELS = 22;
const FIELD_GAP_PIXELS = 6;
const EDGE_TOLERANCE_PIXELS = 8;
const MAX_LEADER_GAP_PIXELS = 75;

const isNear = (first, second) => Math.abs(first - second) <= EDGE_TOLERANCE_PIXELS;
const isSameColumn = (first, second) =>
  isNear(first.left, second.left) && isNear(first.right, second.right);

/** A blank with no borders beside it is as tall as one line of handwriting. */
function getFieldBox({ kind, blank, leftBorderHeight, rightBorderHeight }) {
  const borderHeight = kind === 'line' ? 0 : Math.max(leftBorderHeight, rightBorderHeight);
  const height = Math.min(getHeight(blank), Math.max(borderHeight, LINE_HEIGHT_PIXELS));
  return { ...blank, top: blank.bottom - height };
}

function isFollowedBy(box, blank) {
  return (
    getOverlapHeight(blank, box) > EDGE_TOLERANCE_PIXELS &&
    blank.left > box.left &&
    blank.left - box.right <= MAX_LEADER_GAP_PIXELS
  );
}

/** Returns whether the print in span labels blank, which is inside it or in the cell below it. */
function isHeadingOf(span, blank) {
  const isCellBelow =
    isNear(blank.top, span.bottom) &&
    ['comb', 'cell'].includes(blank.span?.kind) &&
    getOverlapWidth(blank, span) > getWidth(span) / 2;
  return isCellBelow || areOverlapping(blank, span);
}

function isNextRuledLine(span, blank) {
  return (
    blank.span?.ruleAbove === span.rule &&
    blank.span.kind === 'line' &&
    isSameColumn(blank, span) &&
    blank.top - span.bottom < LINE_HEIGHT_PIXELS
  );
}

/** Pixels cannot tell a long line with one caption from the rule above a heading. */
function isPlainSeparator(span, blanks) {
  return (
    span.kind === 'separator' &&
    span.captions.length < 2 &&
    !blanks.some(blank => isNextRuledLine(span, blank))
  );
}

/** Judges a span by the blanks that are already accepted. */
function isFillable(mask, span, blanks) {
  switch (span.kind) {
    case 'cell':
      // In a column of white cells, a shaded one is blocked.
      return (
        !isShaded(mask, span.blank) ||
        !blanks.some(blank => isSameColumn(blank, span) && !isShaded(mask, blank))
      );
    case 'line':
      // Dots that lead to a box are not the place to write.
      return (
        !span.rule.isDotted ||
        !blanks.some(blank => !blank.span?.rule.isDotted && isFollowedBy(getFieldBox(span), blank))
      );
    case 'separator':
      return !isTopOfTable(mask, span);
    case 'under-caption':
      return !blanks.some(blank => isHeadingOf(span, blank));
    case 'beside-label':
      return !blanks.some(
        blank =>
          isHeadingOf(span, blank) || (blank.span?.kind !== span.kind && isFollowedBy(span, blank)),
      );
    default:
      return true;
  }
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
    const spans = listSpans(mask, rules, ruleIndex).filter(span => span.blank);
    for (const span of mergeCombCells(spans)) {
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

/** Returns one blank for each of the span's captions, or each stretch between its delimiters. */
function createBlanks(span) {
  if (span.kind === 'cell' && span.isCheckColumn) {
    return [{ ...createCheckBox(span.blank, getWidth(span.blank)), span }];
  }
  const box = getFieldBox(span);
  const captionStarts = span.captions.slice(1).map(caption => caption.left);
  const innerStarts = span.delimiterEnds.length > 0 ? span.delimiterEnds : captionStarts;
  const starts = [
    box.left,
    ...innerStarts.filter(x => x > box.left + FIELD_GAP_PIXELS && x < box.right),
  ];
  return starts.map((left, index) => ({
    ...box,
    left,
    right: index + 1 < starts.length ? starts[index + 1] - FIELD_GAP_PIXELS : box.right,
    type: 'text',
    combCellCount: countCombCells(span),
    span,
  }));
}

export async function findBlanks(mask, rules, task) {
  const spans = await findCandidateSpans(mask, rules, task);
  const blanks = await findOutlineBlanks(mask, { rules, spans }, task);
  await task.forEach(spans, span => {
    const box = getFieldBox(span);
    if (!blanks.some(blank => areOverlapping(blank, box)) && isFillable(mask, span, blanks)) {
      const needsLabel = isPlainSeparator(span, blanks);
      blanks.push(...createBlanks(span).map(blank => ({ ...blank, needsLabel })));
    }
  });
  return blanks;
}
