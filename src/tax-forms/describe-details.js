const DETAIL_KEYS_BY_GROUP = {
  name: ['name', 'firstName'],
  business: ['businessName'],
  classification: ['classification', 'taxClassification'],
  address: ['address1', 'street', 'city'],
  phone: ['phone'],
  ssn: ['ssn'],
  ein: ['ein'],
  citizenship: ['citizenship'],
  foreignTin: ['foreignTin'],
  birthDate: ['birthDate'],
};

/** Names detailKeys to the user, as a list that is short enough for a toast. */
export function describeDetails(t, detailKeys) {
  return Object.entries(DETAIL_KEYS_BY_GROUP)
    .filter(([, groupKeys]) => groupKeys.some(key => detailKeys.includes(key)))
    .map(([group]) => t(`taxForms.detailNames.${group}`))
    .join(', ');
}
