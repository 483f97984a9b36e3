// Placements that fit on the first page of the files in pdf-fixtures.js.
import { createTextPlacement } from '../src/model/placements';
import { buildPlacement, buildSignature, SOURCE_ID } from './builders';

export const PLACEMENT_BOX = { x: 30, y: 40, width: 60, height: 20 };

export function buildSignaturePlacement(overrides) {
  const signatureId = buildSignature().id;
  return buildPlacement({ kind: 'signature', signatureId, ...PLACEMENT_BOX, ...overrides });
}

export function buildTextPlacement(content, overrides) {
  const { x, y } = PLACEMENT_BOX;
  return createTextPlacement({ pageId: `${SOURCE_ID}-0`, x, y, content, ...overrides });
}
