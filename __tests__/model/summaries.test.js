import { getUniqueTitle, searchSummaries, sortSummaries } from '../../src/model/summaries';

const SUMMARIES = [
  { title: 'Invoice 10', updatedAt: '2027-01-02T10:00:00.000Z' },
  { title: 'W-9 for Núñez', updatedAt: '2027-01-04T10:00:00.000Z' },
  { title: 'invoice 2', updatedAt: '2027-01-03T10:00:00.000Z' },
  { title: 'Ático (lease)', updatedAt: '2027-01-01T10:00:00.000Z' },
];

const listTitles = summaries => summaries.map(summary => summary.title);

it.each([
  ['NUNEZ', ['W-9 for Núñez']],
  ['Núñez'.normalize('NFD'), ['W-9 for Núñez']],
  [' nunez  w9 ', ['W-9 for Núñez']],
  ['(lea', ['Ático (lease)']],
  ['invoice 3', []],
])('finds the titles that match "%s"', (query, expectedTitles) => {
  expect(listTitles(searchSummaries(SUMMARIES, query))).toEqual(expectedTitles);
});

it.each([
  ['newest', ['W-9 for Núñez', 'invoice 2', 'Invoice 10', 'Ático (lease)']],
  ['oldest', ['Ático (lease)', 'Invoice 10', 'invoice 2', 'W-9 for Núñez']],
  ['title', ['Ático (lease)', 'invoice 2', 'Invoice 10', 'W-9 for Núñez']],
])('sorts by %s', (sortOrder, expectedTitles) => {
  expect(listTitles(sortSummaries(SUMMARIES, sortOrder))).toEqual(expectedTitles);
});

it.each([
  ['Offer', 'Offer'],
  ['Lease', 'Lease (3)'],
  ['Lease (2)', 'Lease (3)'],
])('makes the title "%s" unique as "%s"', (title, expectedTitle) => {
  expect(getUniqueTitle([{ title: 'Lease' }, { title: 'Lease (2)' }], title)).toBe(expectedTitle);
});
