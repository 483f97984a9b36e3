import { buildDetails } from '../../test-utils/builders';
import { translateToEnglish } from './translation';

/** From Home, opens My details and types details into it. */
export async function enterMyDetails(
  phone,
  { details = buildDetails(), t = translateToEnglish } = {},
) {
  const { taxClassification, ...typedDetails } = details;
  await phone.tapControl(t('details.title'));
  for (const [key, value] of Object.entries(typedDetails)) {
    if (value !== '') {
      await phone.page.getByLabel(t(`details.labels.${key}`), { exact: true }).fill(value);
    }
  }
  if (taxClassification !== '') {
    await phone.getText(t('details.labels.taxClassification')).tap();
    await phone.getText(t(`details.taxClassifications.${taxClassification}`)).tap();
  }
}

/** The same, then saves and returns to Home. */
export async function saveMyDetails(phone, { details, t = translateToEnglish } = {}) {
  await enterMyDetails(phone, { details, t });
  await phone.tapControl(t('common.save'));
  await phone.getText(t('details.saved')).waitFor();
}
