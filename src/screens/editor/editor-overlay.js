import isEqual from 'lodash/isEqual';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { DraftOverlay } from '../../canvas/draft-overlay';
import { FieldTints, ProblemTints } from '../../canvas/field-tints';
import { SelectedShape } from '../../canvas/selected-shape';
import { useMountedPageIds, useViewport } from '../../canvas/viewport-context';
import { selectDraft } from '../../state/draft-slice';
import { selectIncompleteEntries } from '../../state/editor-entries';
import { selectInputWidgetsByPageId } from '../../state/editor-inputs';
import { useTextEditing } from './use-text-editing';

/** The native input shows the text being typed, except in a comb. */
function getTypedItem(editing) {
  return editing && !editing.input?.field.isComb ? (editing.placement ?? editing.widget) : null;
}

/** Leaves out selectedPlacement, whose mark would stay behind during a drag. */
function useMarkedEntries(selectedPlacement) {
  const { language } = useTranslation().i18n;
  const pageIds = useMountedPageIds();
  return useSelector(
    state =>
      selectIncompleteEntries(state, language, pageIds).filter(
        entry => entry.input || entry.placement !== selectedPlacement,
      ),
    isEqual,
  );
}

/** The draft with the editor's own marks: fields, problems, the focus and the item being dragged. */
export function EditorOverlay({ focus, selectedPlacement, dragResult }) {
  const { language } = useTranslation().i18n;
  const { camera, framesByPageId } = useViewport();
  const editing = useTextEditing(focus);
  const signatures = useSelector(state => selectDraft(state)?.signatures);
  const inputWidgetsByPageId = useSelector(state => selectInputWidgetsByPageId(state, language));
  const markedEntries = useMarkedEntries(selectedPlacement);

  const renderTints = page => (
    <>
      <FieldTints
        inputWidgets={inputWidgetsByPageId[page.id]}
        focusedWidget={editing?.pageId === page.id ? editing.widget : undefined}
      />
      <ProblemTints entries={markedEntries} pageId={page.id} />
    </>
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
