import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { useBackHandler } from '../../components/use-back-handler';
import { selectTextEditing } from '../../state/editor-inputs';
import { selectSelectedPlacement } from '../../state/editor-selectors';
import { finishEditing, selectActiveTool, selectFocus } from '../../state/editor-slice';
import { selectIsFrozen } from '../../state/signing-session';
import { ExportSheet } from '../export/export-sheet';
import { usePrintDocument } from '../export/use-print-document';
import { DocumentMenu } from '../home/document-menu';
import { useEnsureEditable } from '../sign-together/use-ensure-editable';
import { useSigning } from '../signing/use-signing';
import { EditorCanvas } from './editor-canvas';
import { EditorHeader } from './editor-header';
import { EditorNotices } from './editor-notices';
import { EditorToolbar } from './editor-toolbar';
import { ExportWarnings } from './export-warnings';
import { KeyboardBar } from './keyboard-bar';
import { useIsShortWindow } from './use-is-short-window';

/** Returns null also when an undo has removed what had the focus. */
function selectValidFocus(state, language) {
  const focus = selectFocus(state);
  return selectTextEditing(state, language, focus) && focus;
}

const selectHasToolOrSelection = state =>
  Boolean(selectActiveTool(state) || selectSelectedPlacement(state));

/** The editor of a document that is open and ready. action is the route's request, if any. */
export function EditorWorkspace({ documentId, title, action }) {
  const { language } = useTranslation().i18n;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const isShortWindow = useIsShortWindow();
  const focus = useSelector(state => selectValidFocus(state, language));
  const isEditing = useSelector(selectHasToolOrSelection) || Boolean(focus);
  const ensureEditable = useEnsureEditable();
  const printDocument = usePrintDocument();
  const { startSigning, signingSheet } = useSigning();
  const [openSheet, setOpenSheet] = useState(null);
  useBackHandler(isEditing && isScreenFocused, () => dispatch(finishEditing()));

  // An undo can bring back the signatures that freeze the document.
  const isFrozen = useSelector(selectIsFrozen);
  useEffect(() => {
    if (isFrozen) {
      dispatch(finishEditing());
    }
  }, [dispatch, isFrozen]);

  function showSheet(name) {
    dispatch(finishEditing());
    setOpenSheet(name);
  }

  function closeSheet(name) {
    setOpenSheet(current => (current === name ? null : current));
  }

  function signLine({ kind, id }) {
    dispatch(finishEditing());
    startSigning({ kind, lineId: id });
  }

  async function openPages() {
    if (await ensureEditable()) {
      navigation.navigate('Pages');
    }
  }

  const runAction = useEffectEvent(() => (action === 'pages' ? openPages() : showSheet('export')));
  useEffect(() => {
    if (action) {
      navigation.setParams({ action: undefined });
      runAction();
    }
  }, [navigation, action]);

  return (
    <>
      <EditorHeader
        title={title}
        isCollapsed={Boolean(focus) && isShortWindow}
        onOpenMenu={() => showSheet('menu')}
        onDone={() => showSheet('export')}
      />
      <EditorCanvas focus={focus} onSign={signLine}>
        {!focus && <EditorToolbar onSign={signLine} />}
        <EditorNotices isTyping={Boolean(focus)} />
      </EditorCanvas>
      {focus && <KeyboardBar focus={focus} />}
      {signingSheet}
      <ExportSheet isOpen={openSheet === 'export'} onClose={() => closeSheet('export')}>
        <ExportWarnings onShow={() => closeSheet('export')} />
      </ExportSheet>
      <DocumentMenu
        documentId={documentId}
        isOpen={openSheet === 'menu'}
        onClose={() => closeSheet('menu')}
        onExport={() => showSheet('export')}
        onOpenPages={openPages}
        onPrint={() => printDocument()}
        onDeleted={() => navigation.popToTop()}
      />
    </>
  );
}
