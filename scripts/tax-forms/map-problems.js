// Compares a field map with the fields of a PDF, as the PDF engine reads them.
import { listFieldNames } from '../../src/tax-forms/questions';

const SEGMENT_LENGTHS_BY_TYPE = { ssn: '3-2-4', itin: '3-2-4', ein: '2-7' };

/** Returns `{ field, onState }` for everything that fieldMap writes or labels. */
function listTargets({ questions, otherFields, signatureLines }) {
  const inputTargets = questions
    .flatMap(question => question.inputs)
    .flatMap(input => [
      ...(input.options ?? listFieldNames(input).map(field => ({ field, onState: input.onState }))),
      input.alsoChecks,
    ]);
  const dateTargets = signatureLines.map(line => ({ field: line.dateFieldName }));
  return [...inputTargets, ...otherFields, ...dateTargets].filter(target => target?.field);
}

function findTargetProblem({ field: name, onState }, field) {
  const expectedType = onState ? 'checkbox' : 'text';
  if (!field) {
    return `the PDF has no field '${name}'`;
  }
  if (field.type !== expectedType) {
    return `field '${name}' has type ${field.type}, expected ${expectedType}`;
  }
  if (onState && !field.widgets.some(widget => widget.onState === onState)) {
    return `field '${name}' has no on-state '${onState}'`;
  }
  return undefined;
}

function findSegmentProblem({ key, type, segments }, fieldsByName) {
  const lengths = segments.map(name => fieldsByName.get(name)?.maxLength).join('-');
  const expectedLengths = SEGMENT_LENGTHS_BY_TYPE[type];
  return lengths === expectedLengths
    ? undefined
    : `the segments of input '${key}' hold ${lengths} digits, expected ${expectedLengths}`;
}

/** Returns a message for each field or on-state that fields lack, and each field left unmapped. */
export function listMapProblems(fieldMap, fields) {
  const fieldsByName = new Map(fields.map(field => [field.name, field]));
  const targets = listTargets(fieldMap);
  const splitInputs = fieldMap.questions
    .flatMap(question => question.inputs)
    .filter(input => input.segments);
  const unmappedFields = fields.filter(
    ({ name, type, isReadOnly }) =>
      type !== 'signature' && !isReadOnly && !targets.some(target => target.field === name),
  );
  return [
    ...targets.map(target => findTargetProblem(target, fieldsByName.get(target.field))),
    ...splitInputs.map(input => findSegmentProblem(input, fieldsByName)),
    ...unmappedFields.map(({ name }) => `the map does not cover field '${name}'`),
  ].filter(Boolean);
}
