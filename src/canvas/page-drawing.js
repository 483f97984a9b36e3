import { memo } from 'react';
import { getFieldValue } from '../model/field-values';
import { isFillable } from '../model/page-widgets';
import { describeWidgetOverlay, getWidgetBox } from '../page-layout/field-shapes';
import { describePlacement } from '../page-layout/placement-shapes';
import { Shape } from './shape';

const WidgetValue = memo(({ field, widget, value, resources }) =>
  describeWidgetOverlay(field, widget, value).map(shape => (
    <Shape key={shape.type} shape={shape} box={getWidgetBox(widget)} resources={resources} />
  )),
);

const PlacementShape = memo(({ placement, signatures, resources }) => (
  <Shape shape={describePlacement(placement, signatures)} box={placement} resources={resources} />
));

/**
 * Draws what the export adds to page, in page space, inside a Skia Canvas. widgets is the page's
 * `{ field, widget }` list. omitted is a widget or placement that something else is showing.
 */
export function PageDrawing({ page, draft, widgets, resources, omitted }) {
  function renderValue({ field, widget }, index) {
    const value = widget === omitted ? '' : getFieldValue(draft, page.sourceId, field);
    if (!isFillable(field) || (value === '' && !field.keepsOwnAppearance)) {
      return null;
    }
    return (
      <WidgetValue key={index} field={field} widget={widget} value={value} resources={resources} />
    );
  }

  return (
    <>
      {widgets.map(renderValue)}
      {draft.placements
        .filter(placement => placement.pageId === page.id && placement !== omitted)
        .map(placement => (
          <PlacementShape
            key={placement.id}
            placement={placement}
            signatures={draft.signatures}
            resources={resources}
          />
        ))}
    </>
  );
}
