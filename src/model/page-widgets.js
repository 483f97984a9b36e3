import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

/** Returns `{ [pageId]: [{ field, widget }] }` for pages. sources is `{ [sourceId]: { fields } }`. */
export function groupWidgetsByPage(pages, sources) {
  const entriesBySourcePage = mapValues(sources, ({ fields }) =>
    groupBy(
      fields.flatMap(field => field.widgets.map(widget => ({ field, widget }))),
      entry => entry.widget.pageIndex,
    ),
  );
  return Object.fromEntries(
    pages.map(page => [page.id, entriesBySourcePage[page.sourceId]?.[page.sourcePageIndex] ?? []]),
  );
}

/** Returns whether the user enters the field's value. The page itself shows all other values. */
export function isFillable(field) {
  return !field.isReadOnly && field.type !== 'signature';
}
