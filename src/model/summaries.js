// A summary is what a list shows of a document or a template: docs/storage-format.md.
import orderBy from 'lodash/orderBy';
import { foldText } from './text-normalization';

const SORTABLE_DIGIT_COUNT = 12;

/** Returns the properties of a summary that change whenever draft is saved. */
export function summarizeDraft(draft) {
  return {
    status: 'draft',
    pageCount: draft.pages.length,
    firstPage: draft.pages[0] ?? null,
    updatedAt: new Date().toISOString(),
  };
}

export function createSummary({ id, title, draft }) {
  const properties = summarizeDraft(draft);
  return { id, title, createdAt: properties.updatedAt, ...properties };
}

// Punctuation is ignored, so that "w9" finds "W-9".
const getSearchText = text => foldText(text).replace(/[-‐‑–—_.,'’]/g, '');

/** Returns the summaries whose title has every word of query, in any case and with any accents. */
export function searchSummaries(summaries, query) {
  const words = getSearchText(query).split(/\s+/).filter(Boolean);
  return summaries.filter(({ title }) => words.every(word => getSearchText(title).includes(word)));
}

// Padded numbers put "Invoice 2" before "Invoice 10".
const getTitleSortKey = ({ title }) =>
  foldText(title).replace(/\d+/g, digits => digits.padStart(SORTABLE_DIGIT_COUNT, '0'));

const SORT_ORDERS = {
  newest: { sortKey: 'updatedAt', direction: 'desc' },
  oldest: { sortKey: 'updatedAt', direction: 'asc' },
  title: { sortKey: getTitleSortKey, direction: 'asc' },
};

export function sortSummaries(summaries, sortOrder) {
  const { sortKey, direction } = SORT_ORDERS[sortOrder];
  return orderBy(summaries, sortKey, direction);
}

/** Returns title, or "title (2)" and so on if one of summaries has it already. */
export function getUniqueTitle(summaries, title) {
  const usedTitles = new Set(summaries.map(summary => summary.title));
  const baseTitle = title.replace(/ \(\d{1,3}\)$/, '');
  let uniqueTitle = title;
  for (let number = 2; usedTitles.has(uniqueTitle); number++) {
    uniqueTitle = `${baseTitle} (${number})`;
  }
  return uniqueTitle;
}
