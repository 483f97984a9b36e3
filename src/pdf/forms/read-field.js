import { canDrawValue } from '../../page-layout/field-shapes';
import { getDict, getName, getNumber, getText, hasFlag } from '../objects/pdf-values';
import { getInherited } from './field-nodes';
import { readOptions, readValue } from './read-value';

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

/** Returns the plain data of the field whose widget annotations are given. */
export function readField(annotations) {
  const [{ node, fieldName, fieldType: type }] = annotations;
  const flags = getInherited(node, 'Ff', getNumber);
  const isText = type === 'text';
  const isChoice = type === 'choice';
  const isMultiSelect = isChoice && hasFlag(flags, FLAG_BITS.multiSelect);
  const maxLength = isText ? getInherited(node, 'MaxLen', getNumber) : undefined;
  const isListBox = isChoice && !hasFlag(flags, FLAG_BITS.combo);
  const options = isChoice ? readOptions(node) : [];
  const field = {
    name: fieldName,
    type,
    tooltip: getInherited(node, 'TU', getText) ?? '',
    value: readValue(annotations, { type, options, isMultiSelect }),
    isReadOnly: hasFlag(flags, FLAG_BITS.readOnly),
    isRequired: hasFlag(flags, FLAG_BITS.required),
    isMultiline: isText && hasFlag(flags, FLAG_BITS.multiline),
    isComb: maxLength > 0 && hasFlag(flags, FLAG_BITS.comb),
    isPassword: isText && hasFlag(flags, FLAG_BITS.password),
    maxLength: maxLength > 0 ? maxLength : null,
    options,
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
