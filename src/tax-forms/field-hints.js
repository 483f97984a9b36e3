// What the editor knows about a recognized form's fields.
import countBy from 'lodash/countBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import { getFullLabel, isTinInput, listFieldNames, listInputs } from './questions';
import { readQuestions } from './read-answers';

const INPUT_MODES = { count: 'numeric', phone: 'tel' };

function getDetailKey(input, applicableInput) {
  const firstPart = applicableInput?.parts?.[0] ?? input.parts?.[0];
  return input.detailKey ?? firstPart?.detailKey;
}

function listOptionHints(input, hint, language) {
  return input.options
    .filter(option => option.field)
    .map(({ field, onState, label, isExclusive = true }) => {
      if (!onState) {
        return [field, hint];
      }
      const optionHint = { label: `${hint.label}: ${label[language]}` };
      const groupHint = { exclusiveGroup: input.key, isRequired: hint.isRequired };
      return [field, isExclusive ? { ...optionHint, ...groupHint } : optionHint];
    });
}

function listTextHints(input, hint) {
  const fieldNames = listFieldNames(input);
  return fieldNames.map((fieldName, index) => [
    fieldName,
    {
      ...hint,
      label:
        fieldNames.length > 1 ? `${hint.label} (${index + 1}/${fieldNames.length})` : hint.label,
      // A number pad has no dash, so only a number that is split into boxes gets one.
      inputMode: input.segments ? 'numeric' : (INPUT_MODES[input.type] ?? 'text'),
      segmentFieldNames: input.segments,
      isTin: isTinInput(input),
      isDate: input.type === 'date',
    },
  ]);
}

function listInputHints({ question, input, applicableInput }, language) {
  const label = getFullLabel(question, input, language);
  const { isRequired = false, value } = applicableInput ?? {};
  if (input.type === 'choice') {
    return listOptionHints(input, { label, isRequired: isRequired && !value }, language);
  }
  if (input.type === 'checkbox') {
    return input.onState ? [[input.field, { label }]] : [];
  }
  const detailKey = getDetailKey(input, applicableInput);
  const hints = listTextHints(input, { label, isRequired, detailKey });
  if (!input.lines) {
    return hints;
  }
  // Text on any one of several lines answers the input.
  return hints.map(([fieldName, hint], index) => [
    fieldName,
    { ...hint, isRequired: isRequired && !value && index === 0 },
  ]);
}

function buildMappedHints(draft, formSource, language) {
  const { fieldMap } = formSource.form;
  const applicableInputs = keyBy(listInputs(readQuestions(draft, formSource)), 'key');
  const entries = fieldMap.questions.flatMap(question =>
    question.inputs.map(input => ({
      question,
      input,
      applicableInput: applicableInputs[input.key],
    })),
  );
  // Two inputs can share a field. The one that applies comes last, so its hint is kept.
  const inputHints = sortBy(entries, entry => Boolean(entry.applicableInput)).flatMap(entry =>
    listInputHints(entry, language),
  );
  const otherHints = fieldMap.otherFields.map(({ field, label, ...hint }) => [
    field,
    { ...hint, label: label[language] },
  ]);
  return Object.fromEntries([...inputHints, ...otherHints]);
}

/** The IRS gives the boxes of a "check only one" group one name and different indexes. */
function buildGroupHints(layout) {
  const getGroupName = field => field.name.match(/([^.]+)\[\d+\]$/)[1];
  const checkboxes = layout.filter(field => field.type === 'checkbox');
  const sizesByGroupName = countBy(checkboxes, getGroupName);
  return Object.fromEntries(
    checkboxes
      .filter(field => sizesByGroupName[getGroupName(field)] > 1)
      .map(field => [field.name, { exclusiveGroup: getGroupName(field) }]),
  );
}

/**
 * Returns a hint for each field name: `{ order, isRequired, exclusiveGroup }` and, on a guided
 * form, `{ label, inputMode, detailKey, segmentFieldNames, isTin, isDate }`. isRequired follows
 * the map's conditions for what draft holds.
 */
export function buildFieldHints(draft, formSource, language) {
  const { layout, fieldMap } = formSource.form;
  const hints = fieldMap ? buildMappedHints(draft, formSource, language) : buildGroupHints(layout);
  return Object.fromEntries(
    layout.map(({ name }, order) => [name, { order, isRequired: false, ...hints[name] }]),
  );
}
