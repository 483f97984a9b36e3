// The line that marks a W-8BEN signature as electronic. It is in English, like the form.
import { format } from 'date-fns/format';
import { addPlacements, createTextPlacement } from '../model/placements';
import { findFormPage } from './form-source';

const FONT_SIZE_POINTS = 7;

const getStatementId = sourceId => `${sourceId}-signature-statement`;

function findStatementPage(draft, { sourceId, form }) {
  const position = form.fieldMap?.statementPosition;
  return position && findFormPage(draft.pages, sourceId, position.pageIndex);
}

/** Returns whether the form takes a statement, is signed and does not have one yet. */
export function canAddStatement(draft, formSource) {
  const page = findStatementPage(draft, formSource);
  const placements = draft.placements.filter(placement => placement.pageId === page?.id);
  return (
    placements.some(({ kind, signatureId }) => kind === 'signature' && signatureId !== null) &&
    !placements.some(({ id }) => id === getStatementId(formSource.sourceId))
  );
}

/** The statement is a date placement, so that a template drops it together with the signature. */
export function addStatement(draft, formSource, signedAt) {
  const { x, y } = formSource.form.fieldMap.statementPosition;
  const time = format(signedAt, "HH:mm 'UTC'xxx");
  const dateFormat = `'Electronically signed by the named signer\non' ${formSource.form.dateFormat} 'at ${time}'`;
  const statement = createTextPlacement({
    id: getStatementId(formSource.sourceId),
    pageId: findStatementPage(draft, formSource).id,
    kind: 'date',
    x,
    y,
    fontSize: FONT_SIZE_POINTS,
    content: format(signedAt, dateFormat),
    date: format(signedAt, 'yyyy-MM-dd'),
    dateFormat,
  });
  return addPlacements(draft, [statement]);
}
