import uniq from 'lodash/uniq';
import { PDFArray, PDFString } from 'pdf-lib';
import { OFF_STATE } from '../../model/field-values';
import { decodeText, getName, getNumbers, getValue } from '../objects/pdf-values';
import { decodeStreamText } from '../objects/stream-decoding';
import { MemoryStream } from '../objects/streams';
import { tryParse } from '../pdf-errors';
import { getInherited, getTerminalNode } from './field-nodes';
import { isToggleType } from './read-widget';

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

/** Returns each `{ value, exportValue, label }`. Options can share an exportValue, but not a value. */
export function readOptions(node) {
  const exportValues = new Set();
  return listItems(getInherited(node, 'Opt', getValue))
    .map(listTexts)
    .filter(texts => texts.length > 0)
    .map(([exportValue, label = exportValue], index) => {
      const value = exportValues.has(exportValue) ? `${exportValue}#${index}` : exportValue;
      exportValues.add(exportValue);
      return { value, exportValue, label };
    });
}

/** Viewers draw the state in /AS, so it outranks a /V that disagrees with it. */
export function isWidgetChosen({ node, widget }) {
  return (getName(node.dict, 'AS') ?? getInherited(node, 'V', getName)) === widget.onState;
}

/** The selected indexes in /I tell apart options that share an export value. */
function findOptionValues(node, options, exportValue) {
  const selectedOptions = getNumbers(getTerminalNode(node).dict, 'I')
    .map(index => options[index])
    .filter(option => option?.exportValue === exportValue);
  return selectedOptions.length > 0 ? selectedOptions.map(option => option.value) : [exportValue];
}

/** Returns the value of the field whose widget annotations are given. */
export function readValue(annotations, { type, options, isMultiSelect }) {
  if (isToggleType(type)) {
    return annotations.find(isWidgetChosen)?.widget.onState ?? OFF_STATE;
  }
  const [{ node }] = annotations;
  const texts = listTexts(getInherited(node, 'V', getValue));
  if (type === 'text') {
    return (texts[0] ?? '').replace(/\r\n?/g, '\n');
  }
  const values = uniq(texts.flatMap(text => findOptionValues(node, options, text)));
  return isMultiSelect ? values : (values[0] ?? '');
}
