// Every Pro gate asks this module. Filling, signing, saving and sharing never do.

export const FREE_TEMPLATE_LIMIT = 3;

const FREE_USE_LIMITS = {
  wizard: 1,
  oneTapFill: 1,
  signTogether: 1,
  templates: FREE_TEMPLATE_LIMIT,
  detection: 0,
  stamps: 0,
  themes: 0,
  inkStyles: 0,
};

export const INITIAL_ENTITLEMENT = { isProOwned: false, useCounts: {} };

function getUseKey({ feature, formId }) {
  return formId ? `${feature}/${formId}` : feature;
}

/**
 * Returns how many more times a feature can be used: Infinity with Pro. request is `{ feature }`,
 * plus formId for 'wizard' and 'oneTapFill', which are counted per form, and heldCount for
 * 'templates', where deleting one frees a slot.
 */
export function countRemainingUses(entitlement, request) {
  if (!Object.hasOwn(FREE_USE_LIMITS, request.feature)) {
    throw new RangeError(`feature '${request.feature}' is not a Pro feature`);
  }
  if (entitlement.isProOwned) {
    return Infinity;
  }
  const useCount = request.heldCount ?? entitlement.useCounts[getUseKey(request)] ?? 0;
  return Math.max(0, FREE_USE_LIMITS[request.feature] - useCount);
}

export function canUseFeature(entitlement, request) {
  return countRemainingUses(entitlement, request) > 0;
}

/** Counts one free use. An owner's uses are not counted. */
export function recordUse(entitlement, request) {
  if (entitlement.isProOwned) {
    return entitlement;
  }
  const useKey = getUseKey(request);
  const useCount = (entitlement.useCounts[useKey] ?? 0) + 1;
  return { ...entitlement, useCounts: { ...entitlement.useCounts, [useKey]: useCount } };
}
