import { createDraft } from '../src/model/draft';
import { EMPTY_DETAILS } from '../src/model/my-details';
import { createPlacement } from '../src/model/placements';

export const SOURCE_ID = 'source';

/** Builds a draft of US Letter pages with the ids 'source-0', 'source-1' and so on. */
export function buildDraft({ pageCount = 1, ...overrides } = {}) {
  const pageSizes = Array(pageCount).fill({ width: 612, height: 792 });
  return { ...createDraft({ sourceId: SOURCE_ID, pageSizes }), ...overrides };
}

export function buildPlacement(overrides) {
  return createPlacement({
    pageId: `${SOURCE_ID}-0`,
    kind: 'check',
    x: 100,
    y: 200,
    width: 20,
    height: 20,
    ...overrides,
  });
}

export function buildSignature(overrides) {
  return {
    id: 'signature-1',
    kind: 'signature',
    source: 'drawn',
    path: 'M0 37.25 Q30.5 0 60.75 20.5 Q90.25 40 120 0 L120 4.5 Q90.25 44 60.75 24.5 Q30.5 4.5 0 40 Z',
    width: 120,
    height: 40,
    baselineY: 32,
    color: '#1c3fa0',
    inkStyleId: 'pen',
    createdAt: '2027-01-04T10:00:00.000Z',
    ...overrides,
  };
}

export function buildDetails(overrides) {
  return {
    ...EMPTY_DETAILS,
    name: 'Ana Rivera',
    businessName: 'Rivera Studio LLC',
    address1: '418 Pecan Street',
    city: 'Austin',
    state: 'TX',
    zip: '78701',
    phone: '(512) 555-0147',
    email: 'ana@example.com',
    ssn: '123-45-6789',
    taxClassification: 'individual',
    ...overrides,
  };
}
