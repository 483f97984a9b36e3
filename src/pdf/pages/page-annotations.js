import partition from 'lodash/partition';
import { getNodes } from '../objects/pdf-values';

/**
 * Returns a page's `commentNodes` and its widgets' `annotations` (see read-form.js). Viewers draw
 * them in that order, whatever the order of /Annots.
 */
export function listPageAnnotations({ widgetAnnotations }, page) {
  const isWidget = ({ dict }) => widgetAnnotations.has(dict);
  const [widgetNodes, commentNodes] = partition(getNodes(page.dict, 'Annots'), isWidget);
  return { commentNodes, annotations: widgetNodes.map(({ dict }) => widgetAnnotations.get(dict)) };
}
