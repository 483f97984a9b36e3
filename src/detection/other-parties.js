import { foldText } from '../model/text-normalization';
import { getOverlapWidth } from './box';

// One word in parentheses names the signer, as in "(witness)". More than two are an instruction.
const INSTRUCTION_PATTERN = /\((?:[^\s)]+ ){2}[^)]*\)?/g;
const ATTESTER_PATTERN =
  /\b(?:witness|notary|(?:official|office) use|testigo|notari[oa]|uso (?:oficial|interno))\b/;
const GUARDIAN_PATTERN = /\b(?:parents?|guardian|padres?|madre|tutora?)\b/;
const PARTICIPANT_PATTERN =
  /^(?:signature|firma)$|\b(?:participante?|applicant|patient|student|volunteer|solicitante|paciente|estudiante|voluntari[oa])\b/;
const OFFICE_HEADING_PATTERN =
  /^(?:for )?(?:official|office|staff|internal|agency) use(?: only)?:?$|^(?:solo )?(?:para )?uso (?:oficial|interno)(?: solamente)?:?$/;
// Higher on the page, the user's own part of the form is likely to follow.
const MIN_OFFICE_HEADING_Y_RATIO = 0.7;
const MAX_OFFICE_HEADING_GAP_EM = 2;

const getSignerText = label => foldText(label.replace(INSTRUCTION_PATTERN, ''));
const namesParticipant = label => PARTICIPANT_PATTERN.test(getSignerText(label));

/**
 * Returns whether a line's label names someone other than the person who fills the form. A parent
 * or guardian is someone else only if one of pageLabels is the participant's own line.
 */
export function namesOtherParty(label, pageLabels) {
  const signerText = getSignerText(label);
  const namesOnlyGuardian = GUARDIAN_PATTERN.test(signerText) && !namesParticipant(label);
  return (
    ATTESTER_PATTERN.test(signerText) || (namesOnlyGuardian && pageLabels.some(namesParticipant))
  );
}

/** Returns whether line is among blanks under a heading such as "Official use only" that end the page. */
export function isInOfficeSection(line, { blanks, phrases, pageHeight }) {
  const isDirectlyUnder = (heading, blank) =>
    blank.top > heading.top &&
    blank.top - heading.bottom <= MAX_OFFICE_HEADING_GAP_EM * heading.fontSize &&
    getOverlapWidth(heading, blank) > 0;
  return phrases.some(
    phrase =>
      phrase.top >= MIN_OFFICE_HEADING_Y_RATIO * pageHeight &&
      phrase.top < line.top &&
      phrase.left < line.right &&
      OFFICE_HEADING_PATTERN.test(foldText(phrase.text)) &&
      blanks.some(blank => isDirectlyUnder(phrase, blank)),
  );
}
