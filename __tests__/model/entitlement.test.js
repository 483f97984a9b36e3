import {
  canUseFeature,
  countRemainingUses,
  INITIAL_ENTITLEMENT,
  recordUse,
} from '../../src/model/entitlement';

const PRO_ENTITLEMENT = { ...INITIAL_ENTITLEMENT, isProOwned: true };
const W9_WIZARD = { feature: 'wizard', formId: 'w9' };
const ONCE_FREE_REQUESTS = [
  W9_WIZARD,
  { feature: 'oneTapFill', formId: 'w9' },
  { feature: 'signTogether' },
];

it.each(ONCE_FREE_REQUESTS)('starts with one free use of $feature', request => {
  expect(countRemainingUses(INITIAL_ENTITLEMENT, request)).toBe(1);
});

it.each(ONCE_FREE_REQUESTS)('refuses a second free use of $feature', request => {
  expect(canUseFeature(recordUse(INITIAL_ENTITLEMENT, request), request)).toBe(false);
});

it('counts uses of each form separately', () => {
  const entitlement = recordUse(INITIAL_ENTITLEMENT, W9_WIZARD);

  expect(canUseFeature(entitlement, { feature: 'wizard', formId: 'w7' })).toBe(true);
});

it.each([
  [2, true],
  [3, false],
])('with %i templates held, allowing another is %s', (heldCount, expected) => {
  expect(canUseFeature(INITIAL_ENTITLEMENT, { feature: 'templates', heldCount })).toBe(expected);
});

it.each(['detection', 'stamps', 'themes', 'inkStyles'])('has no free use of %s', feature => {
  expect(canUseFeature(INITIAL_ENTITLEMENT, { feature })).toBe(false);
});

it('lifts a spent limit for an owner', () => {
  const entitlement = { ...recordUse(INITIAL_ENTITLEMENT, W9_WIZARD), isProOwned: true };

  expect(countRemainingUses(entitlement, W9_WIZARD)).toBe(Infinity);
});

it("does not count an owner's uses", () => {
  expect(recordUse(PRO_ENTITLEMENT, W9_WIZARD)).toEqual(PRO_ENTITLEMENT);
});

it('throws for a feature that is not gated', () => {
  expect(() => canUseFeature(INITIAL_ENTITLEMENT, { feature: 'export' })).toThrow(RangeError);
});
