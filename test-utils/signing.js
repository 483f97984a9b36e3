import { addBoxAtPoint } from '../src/model/box-assignment';
import { fillBox, listBoxesToSign } from '../src/model/signer-boxes';
import { markSigned, setSigners } from '../src/model/signing-session';
import { buildDraft, buildSignature, SOURCE_ID } from './builders';

export const DATE_CONTEXT = { date: '2027-03-04', dateFormat: 'dd/MM/yyyy', language: 'en' };
export const SIGNATURE = buildSignature();

export function buildLine(overrides) {
  return {
    id: 'line-1',
    pageId: `${SOURCE_ID}-0`,
    kind: 'signature',
    rect: { x: 100, y: 600, width: 250, height: 20 },
    dateRect: null,
    dateFieldName: null,
    label: 'Signature',
    isForOtherParty: false,
    ...overrides,
  };
}

/** Adds a session in which 'ana' and then 'sam' each have a signature box and a date box. */
export function addSession(draft = buildDraft({ pageCount: 3 })) {
  const signers = [
    { id: 'ana', name: 'Ana Rivera' },
    { id: 'sam', name: 'Sam Ortiz' },
  ];
  const pageId = draft.pages[0].id;
  const boxes = signers.flatMap(({ id: signerId }, index) => {
    const y = 500 + 100 * index;
    return [
      { signerId, kind: 'signature', point: { pageId, x: 200, y } },
      { signerId, kind: 'date', point: { pageId, x: 450, y }, dateFormat: 'MM/dd/yyyy' },
    ];
  });
  return boxes.reduce(addBoxAtPoint, setSigners(draft, signers));
}

export function fillFirstBox(draft, signerId) {
  const [{ id: boxId }] = listBoxesToSign(draft, signerId);
  const signature = { ...SIGNATURE, id: `signature-of-${signerId}` };
  return fillBox(draft, { signerId, boxId, signature, dateContext: DATE_CONTEXT });
}

export function completeTurn(draft, signerId) {
  return markSigned(fillFirstBox(draft, signerId), { signerId, signedAt: '2027-03-04T10:00:00Z' });
}
