import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DraftOverlay } from '../../canvas/draft-overlay';
import { FieldTints } from '../../canvas/field-tints';
import { SelectedShape } from '../../canvas/selected-shape';
import { useViewport } from '../../canvas/viewport-context';
import { selectDraft } from '../../state/draft-slice';
import { selectInputWidgetsByPageId } from '../../state/editor-inputs';
import { useTextEditing } from './use-text-editing';

/** The native input shows the text being typed, except in a comb. */
function getTypedItem(editing) {
  return editing && !editing.input?.field.isComb ? (editing.placement ?? editing.widget) : null;
}

/** The draft with the editor's own marks: field tints, the focus and the item being dragged. */
export function EditorOverlay({ focus, selectedPlacement, dragResult }) {
  const { language } = useTranslation().i18n;
  const { camera, framesByPageId } = useViewport();
  const editing = useTextEditing(focus);
  const signatures = useSelector(state => selectDraft(state)?.signatures);
  const inputWidgetsByPageId = useSelector(state => selectInputWidgetsByPageId(state, language));

  const renderTints = page => (
    <FieldTints
      inputWidgets={inputWidgetsByPageId[page.id]}
      focusedWidget={editing?.pageId === page.id ? editing.widget : undefined}
    />
  );
  const renderSelection = resources =>
    selectedPlacement && (
      <SelectedShape
        key={selectedPlacement.id}
        camera={camera}
        frame={framesByPageId[selectedPlacement.pageId]}
        placement={selectedPlacement}
        dragResult={dragResult}
        signatures={signatures}
        resources={resources}
      />
    );

  return (
    <DraftOverlay
      omitted={selectedPlacement ?? getTypedItem(editing)}
      renderUnderlay={renderTints}
      renderOverlay={renderSelection}
    />
  );
}
