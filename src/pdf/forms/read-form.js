// Fields are found from the pages' annotations, because some producers leave /Fields incomplete.
import { getName, resolveNode } from '../objects/pdf-values';
import { assertWithinLimit } from '../pdf-errors';
import { readFieldNode } from './field-nodes';
import { getFieldType, readField } from './read-field';
import { readWidget } from './read-widget';

async function readWidgetAnnotations({ pages, pageTreeDicts, acroForm }, task) {
  const annotationsByDict = new Map();
  // A page tree node that a field names as its /Parent counts as no parent.
  const nodesByDict = new Map([...pageTreeDicts].map(dict => [dict, undefined]));
  const pageEntries = pages.flatMap((page, pageIndex) =>
    page.annotationEntries.map(entry => ({ entry, page, pageIndex })),
  );
  await task.forEach(pageEntries, ({ entry, page, pageIndex }, index) => {
    const annotationNode = resolveNode(page.dict.context, entry);
    if (
      getName(annotationNode?.dict, 'Subtype') !== 'Widget' ||
      pageTreeDicts.has(annotationNode.dict)
    ) {
      return;
    }
    const node = readFieldNode(annotationNode, nodesByDict);
    const fieldType = getFieldType(node);
    const { widget, isVisible } = readWidget(node, { fieldType, page, pageIndex, acroForm });
    const fieldName = node.name || `Unnamed${index + 1}`;
    annotationsByDict.set(node.dict, { node, fieldName, fieldType, widget, isVisible });
    assertWithinLimit('widgetCount', annotationsByDict.size);
  });
  return annotationsByDict;
}

/** Widgets with one name are one field. One of another type cannot share its value, so is renamed. */
function groupByField(annotations) {
  const groupsByName = new Map();
  for (const annotation of annotations) {
    const firstAnnotation = groupsByName.get(annotation.fieldName)?.[0];
    if (firstAnnotation && firstAnnotation.fieldType !== annotation.fieldType) {
      annotation.fieldName += `#${annotation.fieldType}`;
    }
    if (!groupsByName.has(annotation.fieldName)) {
      groupsByName.set(annotation.fieldName, []);
    }
    groupsByName.get(annotation.fieldName).push(annotation);
  }
  return [...groupsByName.values()];
}

/**
 * Returns the `fields` as plain data, and `widgetAnnotations`: for each widget's dictionary, its
 * `{ node, field, widget, isVisible, siblings }`, where siblings are all annotations of the field.
 * Push buttons are only in the latter.
 */
export async function readForm(structure, task) {
  const widgetAnnotations = await readWidgetAnnotations(structure, task);
  const fields = [];
  await task.forEach(groupByField(widgetAnnotations.values()), annotations => {
    const field = readField(annotations);
    annotations.forEach(annotation => {
      annotation.field = field;
      annotation.siblings = annotations;
    });
    fields.push(field);
  });
  return { fields: fields.filter(field => field.type !== 'button'), widgetAnnotations };
}
