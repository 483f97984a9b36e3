// A span is the part of a rule between two borders that stand on it, or the rule's ends. Its box
// reaches up to the next rule, so in a table it is a cell.
import difference from 'lodash/difference';
import range from 'lodash/range';
import { getOverlapWidth, getWidth } from '../box';
import { groupConsecutive } from '../group-consecutive';
import { countInkAbove, countPaperAbove } from './ink-mask';
import { findLargestBlank, MIN_BLANK_HEIGHT_PIXELS } from './largest-blank';

const EDGE_ROUGHNESS_PIXELS = 1;
const BORDER_ROUGHNESS_PIXELS = 2;
const MIN_BORDER_HEIGHT_PIXELS = 14;
const MAX_TICK_WIDTH_PIXELS = 4;
const MAX_DELIMITER_WIDTH_PIXELS = 9;
const MIN_SPAN_WIDTH_PIXELS = 7;
const MIN_COVERAGE_RATIO = 0.8;

const isStroke = column => column.strokeHeight > 0;
const isClear = column => column?.clearance >= MIN_BLANK_HEIGHT_PIXELS;

/** Measures what is above the rule's pixel (x, y): a stroke that touches it, or paper. */
function measureColumn(mask, rule, x, y) {
  const startY = y - 1 - EDGE_ROUGHNESS_PIXELS;
  const paperCount = countPaperAbove(mask, x, startY);
  return {
    x,
    clearance: rule.y - 1 - startY + paperCount,
    strokeHeight: paperCount > 0 ? 0 : EDGE_ROUGHNESS_PIXELS + countInkAbove(mask, x, startY),
  };
}

/** At a rough corner, the border stands just beyond the rule's end. */
function measureColumns(mask, rule) {
  const { segments } = rule;
  const measureRange = (left, right, y) =>
    range(left, right).map(x => measureColumn(mask, rule, x, y));
  return [
    ...measureRange(rule.left - BORDER_ROUGHNESS_PIXELS, rule.left, segments[0].y).filter(isStroke),
    ...segments.flatMap(({ left, right, y }) => measureRange(left, right, y)),
    ...measureRange(rule.right, rule.right + BORDER_ROUGHNESS_PIXELS, segments.at(-1).y).filter(
      isStroke,
    ),
  ];
}

/** A rough border leans over the columns next to it, so they take the clearance of inner ones. */
function ignoreBorderRoughness(columns) {
  const lastIndex = columns.length - 1 - BORDER_ROUGHNESS_PIXELS;
  for (let offset = 1; offset <= BORDER_ROUGHNESS_PIXELS; offset++) {
    columns[BORDER_ROUGHNESS_PIXELS - offset].clearance =
      columns[BORDER_ROUGHNESS_PIXELS].clearance;
    columns[lastIndex + offset].clearance = columns[lastIndex].clearance;
  }
}

/** Groups the columns into parts: a 'border', the 'tick' of a comb, or an 'interior' stretch. */
function listParts(columns) {
  const groups = groupConsecutive(columns, (a, b) => isStroke(a) === isStroke(b));
  return groups.map((group, index) => {
    const height = isStroke(group[0]) ? Math.max(...group.map(column => column.strokeHeight)) : 0;
    if (height >= MIN_BORDER_HEIGHT_PIXELS) {
      return { type: 'border', columns: group, height };
    }
    // Unlike the descender of a letter, a tick has room on both sides.
    const isTick =
      height > 0 &&
      group.length <= MAX_TICK_WIDTH_PIXELS &&
      isClear(groups[index - 1]?.at(-2)) &&
      isClear(groups[index + 1]?.[1]);
    return { type: isTick ? 'tick' : 'interior', columns: group };
  });
}

/** Returns the columns of each slash or hyphen in a blank such as "  /  /    ". */
function findDelimiters(columns) {
  const groups = groupConsecutive(columns, (a, b) => isClear(a) === isClear(b));
  const hasRoom = group => group?.length > MAX_DELIMITER_WIDTH_PIXELS;
  const delimiters = groups.filter(
    (group, index) =>
      !isClear(group[0]) &&
      !hasRoom(group) &&
      hasRoom(groups[index - 1]) &&
      hasRoom(groups[index + 1]),
  );
  return delimiters.length === 2 ? delimiters : [];
}

function findRuleAbove(rules, ruleIndex, extent) {
  const minOverlapWidth = MIN_COVERAGE_RATIO * getWidth(extent);
  for (let index = ruleIndex - 1; index >= 0; index--) {
    if (getOverlapWidth(rules[index], extent) >= minOverlapWidth) {
      return rules[index];
    }
  }
  return null;
}

/**
 * Returns the spans of one rule. A span is a box with its `rule`, the `ruleAbove`, the heights of
 * its borders (0 for none), the x of its `ticks` and `delimiterEnds`, and its largest `blank` or null.
 */
export function listSpans(mask, rules, ruleIndex) {
  const rule = rules[ruleIndex];
  const isBorder = part => part.type === 'border';
  const groups = groupConsecutive(
    listParts(measureColumns(mask, rule)),
    (a, b) => !isBorder(a) && !isBorder(b),
  );
  return groups.flatMap((parts, index) => {
    const columns = parts.filter(part => part.type === 'interior').flatMap(part => part.columns);
    if (columns.length < MIN_SPAN_WIDTH_PIXELS) {
      return [];
    }
    ignoreBorderRoughness(columns);
    const extent = { left: columns[0].x, right: columns.at(-1).x + 1 };
    const ruleAbove = findRuleAbove(rules, ruleIndex, extent);
    const delimiters = findDelimiters(columns);
    return {
      ...extent,
      top: ruleAbove?.y ?? 0,
      bottom: rule.y,
      rule,
      ruleAbove,
      leftBorderHeight: groups[index - 1]?.[0].height ?? 0,
      rightBorderHeight: groups[index + 1]?.[0].height ?? 0,
      ticks: parts.filter(part => part.type === 'tick').map(part => part.columns[0].x),
      delimiterEnds: delimiters.map(delimiter => delimiter.at(-1).x + 1),
      blank: findLargestBlank(difference(columns, ...delimiters), rule.y),
    };
  });
}
