// Writes values and appearances into the widgets of an editable export.
import castArray from 'lodash/castArray';
import { PDFHexString } from 'pdf-lib';
import { OFF_STATE } from '../../model/field-values';
import { canDrawValue } from '../../page-layout/field-shapes';
import { findAppearance } from '../drawing/appearance';
import { copyDict } from '../objects/object-builders';
import { getEntry, toName } from '../objects/pdf-values';
import { getPrintableFlags } from '../pages/annotation-flags';
import { getTerminalNode } from './field-nodes';
import { isWidgetChosen } from './read-value';
import { getOnStateName, isToggleType } from './read-widget';
import { getOriginalAppearance, getValueAppearance } from './widget-appearance';

// A rich-text value, a default value, selected indexes and the copy of the widget that Apple's
// Preview stores would all still hold the old value.
const NO_VALUE = {
  V: undefined,
  RV: undefined,
  DV: undefined,
  I: undefined,
  'AAPL:AKExtras': undefined,
};

const encodeText = text => PDFHexString.fromText(text.normalize('NFC'));

function describeChoiceEntries({ options, isMultiSelect }, value) {
  const values = castArray(value);
  const texts = values.map(item =>
    encodeText(options.find(option => option.value === item)?.exportValue ?? item),
  );
  const indexes = options.flatMap((option, index) => (values.includes(option.value) ? index : []));
  return { V: isMultiSelect ? texts : texts[0], I: indexes.length > 0 ? indexes : undefined };
}

function describeValueEntries({ field, siblings }, value) {
  if (isToggleType(field.type)) {
    const chosen = siblings.find(({ widget }) => widget.onState === value);
    return { V: chosen ? getOnStateName(chosen.node.dict) : OFF_STATE };
  }
  if (field.type === 'signature') {
    return {};
  }
  // An empty value is stored too, or the field would inherit its parent's.
  return field.type === 'text' ? { V: encodeText(value) } : describeChoiceEntries(field, value);
}

/** Both states get an appearance, so that the box can be checked and cleared in any viewer. */
function describeToggleEntries(source, annotation, isChosen) {
  const { node, widget } = annotation;
  const onStateName = getOnStateName(node.dict);
  const states = copyDict(undefined, {
    [onStateName.asString().slice(1)]: getValueAppearance(source, annotation, widget.onState)?.ref,
    [OFF_STATE]: getValueAppearance(source, annotation, OFF_STATE)?.ref,
  });
  return { AS: isChosen ? onStateName : toName(OFF_STATE), AP: { N: states } };
}

function describeAppearanceEntries(appearance) {
  return { AP: appearance && { N: appearance.ref }, AS: undefined };
}

/** Stores a value that the user entered in a widget and its field. Such a value always prints. */
export function storeValue(source, annotation, value) {
  const { node, field, widget, isVisible } = annotation;
  const appearanceEntries = isToggleType(field.type)
    ? describeToggleEntries(source, annotation, value === widget.onState)
    : describeAppearanceEntries(getValueAppearance(source, annotation, value));
  source.revision.updateNode(node, {
    ...NO_VALUE,
    ...appearanceEntries,
    F: isVisible ? getPrintableFlags(node.dict) : getEntry(node.dict, 'F'),
  });
  source.revision.updateNode(getTerminalNode(node), {
    ...NO_VALUE,
    ...describeValueEntries(annotation, value),
  });
}

/**
 * Gives an untouched widget the appearance that it lacks, since the export has no /NeedAppearances.
 * A value that the page font cannot draw is left to the viewer, which has more fonts.
 */
export function completeAppearance(source, annotation) {
  const { field } = annotation;
  if (field.keepsOwnAppearance && !canDrawValue(field, field.value)) {
    return;
  }
  const appearance = getOriginalAppearance(source, annotation);
  if (appearance?.ref !== findAppearance(annotation.node.dict)?.ref) {
    source.revision.updateNode(
      annotation.node,
      isToggleType(field.type)
        ? describeToggleEntries(source, annotation, isWidgetChosen(annotation))
        : describeAppearanceEntries(appearance),
    );
  }
}
