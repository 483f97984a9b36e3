import uniqueId from 'lodash/uniqueId';
import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { describeError } from '../i18n/describe-error';
import { BusyDialog } from './busy-dialog';
import { CoveredLayer } from './covered-layer';
import { MessageDialog } from './message-dialog';
import { PromptDialog } from './prompt-dialog';

const DialogsContext = createContext(null);
const IsDialogOpenContext = createContext(false);

/** Returns the functions of createDialogActions. */
export function useDialogs() {
  return useContext(DialogsContext);
}

export function useIsDialogOpen() {
  return useContext(IsDialogOpenContext);
}

function createDialogActions(setDialogs, t) {
  function openDialog(id, Component, props) {
    Keyboard.dismiss();
    setDialogs(dialogs => [...dialogs, { id, Component, props }]);
  }

  function updateDialog(id, props) {
    setDialogs(dialogs =>
      dialogs.map(dialog =>
        dialog.id === id ? { ...dialog, props: { ...dialog.props, ...props } } : dialog,
      ),
    );
  }

  function closeDialog(id) {
    setDialogs(dialogs => dialogs.filter(dialog => dialog.id !== id));
  }

  function requestResult(Component, props) {
    const id = uniqueId();
    return new Promise(resolve => {
      const onResult = result => {
        closeDialog(id);
        resolve(result);
      };
      openDialog(id, Component, { ...props, onResult });
    });
  }

  const showAlert = props => requestResult(MessageDialog, props);
  const showError = error => showAlert(describeError(t, error));

  /**
   * Runs task({ signal, onProgress }) behind a busy dialog, where onProgress takes
   * `{ current, total }` in pages, or with `unit: 'bytes'`. Resolves with the task's result; after
   * a failure, which it explains, or a cancellation it resolves with undefined.
   */
  async function runBusyTask({ title, canCancel = false }, task) {
    const id = uniqueId();
    const controller = new AbortController();
    openDialog(id, BusyDialog, {
      title,
      onCancel: canCancel ? () => controller.abort() : undefined,
    });
    try {
      return await task({
        signal: controller.signal,
        onProgress: progress => updateDialog(id, { progress }),
      });
    } catch (error) {
      if (!controller.signal.aborted) {
        showError(error);
      }
      return undefined;
    } finally {
      closeDialog(id);
    }
  }

  return {
    showAlert,
    showError,
    askConfirmation: props => requestResult(MessageDialog, { ...props, canCancel: true }),
    askText: props => requestResult(PromptDialog, props),
    runBusyTask,
  };
}

/** Shows the newest open dialog above its children. */
export function DialogProvider({ children }) {
  const { t } = useTranslation();
  const [dialogs, setDialogs] = useState([]);
  const actions = useMemo(() => createDialogActions(setDialogs, t), [t]);
  const dialog = dialogs.at(-1);
  return (
    <DialogsContext value={actions}>
      <IsDialogOpenContext value={Boolean(dialog)}>
        <CoveredLayer isCovered={Boolean(dialog)}>{children}</CoveredLayer>
      </IsDialogOpenContext>
      {dialog && <dialog.Component key={dialog.id} {...dialog.props} />}
    </DialogsContext>
  );
}
