import { PDFArray, PDFString } from 'pdf-lib';
import { OFF_STATE } from '../../model/field-values';
import { canDrawValue } from '../../page-layout/field-shapes';
import {
  decodeText,
  getDict,
  getName,
  getNumber,
  getText,
  getValue,
  hasFlag,
} from '../objects/pdf-values';
import { decodeStreamText } from '../objects/stream-decoding';
import { MemoryStream } from '../objects/streams';
import { tryParse } from '../pdf-errors';
import { getInherited } from './field-nodes';
import { isToggleType } from './read-widget';

const FLAG_BITS = {
  readOnly: 1,
  required: 2,
  multiline: 13,
  password: 14,
  radio: 16,
  pushButton: 17,
  combo: 18,
  edit: 19,
  multiSelect: 22,
  comb: 25,
};

/** Returns a Field type, or 'button' for a widget that has no value. */
export function getFieldType(node) {
  const flags = getInherited(node, 'Ff', getNumber);
  switch (getInherited(node, 'FT', getName)) {
    case 'Tx':
      return 'text';
    case 'Ch':
      return 'choice';
    case 'Sig':
      return 'signature';
    case 'Btn':
      if (hasFlag(flags, FLAG_BITS.pushButton)) {
        return 'button';
      }
      return hasFlag(flags, FLAG_BITS.radio) ? 'radio' : 'checkbox';
    default:
      return 'button';
  }
}

function listItems(object) {
  return object instanceof PDFArray
    ? object.asArray().map((_, index) => object.lookup(index))
    : [object];
}

/** A long value can be a stream, in the encoding of a string. */
function decodeTextOrStream(object) {
  return object instanceof MemoryStream
    ? tryParse(() => decodeText(PDFString.of(decodeStreamText(object).replace(/\\/g, '\\\\'))))
    : decodeText(object);
}

function listTexts(object) {
  return listItems(object)
    .map(decodeTextOrStream)
    .filter(text => text !== undefined);
}

function readOptions(node) {
  return listItems(getInherited(node, 'Opt', getValue))
    .map(listTexts)
    .filter(texts => texts.length > 0)
    .map(([value, label = value]) => ({ value, label }));
}

/** Viewers draw the state in /AS, so it outranks a /V that disagrees with it. */
export function isWidgetChosen({ node, widget }) {
  return (getName(node.dict, 'AS') ?? getInherited(node, 'V', getName)) === widget.onState;
}

function readValue(annotations, { type, isMultiSelect }) {
  if (isToggleType(type)) {
    return annotations.find(isWidgetChosen)?.widget.onState ?? OFF_STATE;
  }
  const texts = listTexts(getInherited(annotations[0].node, 'V', getValue));
  if (type === 'text') {
    return (texts[0] ?? '').replace(/\r\n?/g, '\n');
  }
  return isMultiSelect ? texts : (texts[0] ?? '');
}

/** Returns the plain data of the field whose widget annotations are given. */
export function readField(annotations) {
  const [{ node, fieldName, fieldType: type }] = annotations;
  const flags = getInherited(node, 'Ff', getNumber);
  const isText = type === 'text';
  const isChoice = type === 'choice';
  const isMultiSelect = isChoice && hasFlag(flags, FLAG_BITS.multiSelect);
  const maxLength = isText ? getInherited(node, 'MaxLen', getNumber) : undefined;
  const isListBox = isChoice && !hasFlag(flags, FLAG_BITS.combo);
  const field = {
    name: fieldName,
    type,
    tooltip: getInherited(node, 'TU', getText) ?? '',
    value: readValue(annotations, { type, isMultiSelect }),
    isReadOnly: hasFlag(flags, FLAG_BITS.readOnly),
    isRequired: hasFlag(flags, FLAG_BITS.required),
    isMultiline: isText && hasFlag(flags, FLAG_BITS.multiline),
    isComb: maxLength > 0 && hasFlag(flags, FLAG_BITS.comb),
    isPassword: isText && hasFlag(flags, FLAG_BITS.password),
    maxLength: maxLength > 0 ? maxLength : null,
    options: isChoice ? readOptions(node) : [],
    isMultiSelect,
    allowsCustomText: isChoice && hasFlag(flags, FLAG_BITS.edit),
    isSigned: type === 'signature' && getInherited(node, 'V', getDict) !== undefined,
    widgets: annotations.filter(({ isVisible }) => isVisible).map(({ widget }) => widget),
  };
  // A shape has neither the other options of a list box nor characters outside the page font.
  field.keepsOwnAppearance =
    isListBox || ((isText || isChoice) && !canDrawValue(field, field.value));
  return field;
}
