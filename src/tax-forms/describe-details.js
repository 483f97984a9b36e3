const LABEL_KEYS_BY_DETAIL_KEY = {
  name: 'name',
  firstName: 'name',
  businessName: 'businessName',
  classification: 'taxClassification',
  taxClassification: 'taxClassification',
  address1: 'street',
  street: 'street',
  city: 'street',
  phone: 'phone',
  ssn: 'ssn',
  ein: 'ein',
  citizenship: 'citizenship',
  foreignTin: 'foreignTin',
  birthDate: 'birthDate',
};

/** Names detailKeys to the user, as a list. The pieces of an address count as one detail. */
export function describeDetails(t, detailKeys) {
  const labels = Object.entries(LABEL_KEYS_BY_DETAIL_KEY)
    .filter(([detailKey]) => detailKeys.includes(detailKey))
    .map(([, labelKey]) => t(`details.labels.${labelKey}`));
  return [...new Set(labels)].join(', ');
}
