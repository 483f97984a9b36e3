// Finds horizontal rules: solid, dashed and dotted. A rule is `{ left, right, y, segments }`, where
// segments trace its top edge, which on a scan steps between rows.
import inRange from 'lodash/inRange';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { groupConsecutive } from '../group-consecutive';
import { getOverlapWidth, getWidth } from '../box';
import { countInkBelow, isInk } from './ink-mask';

const MIN_SOLID_RUN_PIXELS = 11;
const MIN_RULE_WIDTH_PIXELS = 14;
const MAX_SEGMENT_GAP_PIXELS = 2;
const MAX_ROW_STEP_PIXELS = 2;
const ROW_OFFSETS = sortBy(range(-MAX_ROW_STEP_PIXELS, MAX_ROW_STEP_PIXELS + 1), Math.abs);
const MAX_DOT_GAP_PIXELS = 5;
const MIN_DOT_COUNT = 5;
const MAX_WORD_WIDTH_PIXELS = 90;
const MAX_THICKNESS_PIXELS = 4;
const MAX_THICK_RATIO = 0.35;

/** A dot or dash is the top row of a mark that has only paper close above and below it. */
function isDot({ width, ink }, { left, right }, y) {
  for (let index = y * width + left - 1, end = y * width + right; index <= end; index++) {
    const isThick = ink[index + 2 * width] && ink[index + 3 * width];
    if (isThick || ink[index - 2 * width] || ink[index - 4 * width]) {
      return false;
    }
  }
  return true;
}

const isSolid = run => run.right - run.left >= MIN_SOLID_RUN_PIXELS;

/** Returns the stretches of row y that may belong to a rule, from left to right. */
function listStrokes(mask, y) {
  const runs = mask.runsByRow[y].filter(run => isSolid(run) || isDot(mask, run, y));
  const isClose = (first, second) => second.left - first.right <= MAX_DOT_GAP_PIXELS;
  return groupConsecutive(runs, isClose).flatMap(group => {
    const solidRuns = group.filter(isSolid);
    return group.length - solidRuns.length >= MIN_DOT_COUNT
      ? { left: group[0].left, right: group.at(-1).right, isDotted: true }
      : solidRuns;
  });
}

/** Returns the parts of stroke that none of coveringStrokes overlaps. */
function subtractStrokes(stroke, coveringStrokes) {
  const parts = [];
  let { left } = stroke;
  for (const cover of coveringStrokes.filter(other => getOverlapWidth(other, stroke) > 0)) {
    parts.push({ left, right: cover.left });
    left = cover.right;
  }
  return [...parts, { left, right: stroke.right }].filter(part => getWidth(part) > 0);
}

async function listTopEdgeSegments(mask, task) {
  const segments = [];
  let previousStrokes = [];
  await task.forEach(range(mask.height), y => {
    const strokes = listStrokes(mask, y);
    for (const stroke of strokes) {
      for (const { left, right } of subtractStrokes(stroke, previousStrokes)) {
        segments.push({ left, right, y, isDotted: stroke.isDotted });
      }
    }
    previousStrokes = strokes;
  });
  return segments;
}

/** On a scan, runs too short to be strokes can lie between two segments of one rule. */
function isContinuation(mask, previous, segment) {
  const gap = segment.left - previous.right;
  const isBreak = x => ROW_OFFSETS.every(offset => !isInk(mask, x, segment.y + offset));
  return (
    Math.abs(segment.y - previous.y) <= MAX_ROW_STEP_PIXELS &&
    inRange(gap, -MAX_SEGMENT_GAP_PIXELS, MIN_SOLID_RUN_PIXELS) &&
    range(previous.right, segment.left, 1).filter(isBreak).length <= MAX_SEGMENT_GAP_PIXELS
  );
}

function linkSegments(mask, segments) {
  const chains = [];
  const chainsByLastRow = new Map();
  for (const segment of sortBy(segments, 'left')) {
    const nearbyChains = ROW_OFFSETS.map(offset => chainsByLastRow.get(segment.y + offset));
    let chain = nearbyChains.find(other => other && isContinuation(mask, other.at(-1), segment));
    if (!chain) {
      chain = [];
      chains.push(chain);
    }
    chain.push(segment);
    chainsByLastRow.set(segment.y, chain);
  }
  return chains;
}

function createRule(segments) {
  const getMean = getValue =>
    sumBy(segments, segment => getValue(segment) * getWidth(segment)) / sumBy(segments, getWidth);
  return {
    left: segments[0].left,
    right: segments.at(-1).right,
    y: Math.round(getMean(segment => segment.y)),
    isDotted: getMean(segment => (segment.isDotted ? 1 : 0)) > 0.5,
    segments,
  };
}

/** Letters that touch also form short strokes, but those are not thin along their length. */
function isThin(mask, rule) {
  let thickColumnCount = 0;
  for (const { left, right, y } of rule.segments) {
    for (let x = left; x < right; x++) {
      if (isInk(mask, x, y - 2) || countInkBelow(mask, x, y) > MAX_THICKNESS_PIXELS) {
        thickColumnCount++;
      }
    }
  }
  return thickColumnCount <= MAX_THICK_RATIO * getWidth(rule);
}

/** Returns the mask's horizontal rules from top to bottom. */
export async function findRules(mask, task) {
  const rules = linkSegments(mask, await listTopEdgeSegments(mask, task))
    .filter(segments => segments.at(-1).right - segments[0].left >= MIN_RULE_WIDTH_PIXELS)
    .map(createRule)
    .filter(rule => getWidth(rule) > MAX_WORD_WIDTH_PIXELS || isThin(mask, rule));
  return sortBy(rules, 'y');
}
