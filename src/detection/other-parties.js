import { foldText } from '../model/text-normalization';

// One word in parentheses names the signer, as in "(witness)". More than two are an instruction.
const INSTRUCTION_PATTERN = /\((?:[^\s)]+ ){2}[^)]*\)?/g;
const ATTESTER_PATTERN =
  /\b(?:witness|notary|(?:official|office) use|testigo|notari[oa]|uso (?:oficial|interno))\b/;
const GUARDIAN_PATTERN = /\b(?:parents?|guardian|padres?|madre|tutora?)\b/;
const PARTICIPANT_PATTERN =
  /^(?:signature|firma)$|\b(?:participante?|applicant|patient|student|volunteer|solicitante|paciente|estudiante|voluntari[oa])\b/;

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
