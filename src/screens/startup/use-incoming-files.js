import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { useDialogs, useIsDialogOpen } from '../../components/dialog-provider';
import { useServices } from '../../services/services-context';
import { createTaskQueue } from '../../services/task-queue';
import { selectLock } from '../../state/lock-slice';
import { selectIsGuestSigning } from '../../state/signing-session';
import { createStagingPath } from '../../storage/document-paths';
import { useImportFile } from '../home/use-import-file';

const selectIsOwnerPresent = state => !selectLock(state).isLocked && !selectIsGuestSigning(state);

/** Dequeues a file before its import, so that one that crashes the app does so only once. */
async function dequeueFile(services, file) {
  const path = createStagingPath(services);
  try {
    await services.fileSystem.moveFile(file.path, path);
  } finally {
    await services.incomingFileQueue.removeFile(file.id);
  }
  return { path, name: file.name };
}

/** Returns openFiles(files), which imports queued files and opens the last of them. */
function useOpenFiles() {
  const services = useServices();
  const navigation = useNavigation();
  const { showError } = useDialogs();
  const importFile = useImportFile();

  return async function openFiles(files) {
    let documentId;
    for (const file of files) {
      try {
        documentId = (await importFile(await dequeueFile(services, file))) ?? documentId;
      } catch (error) {
        showError(error);
      }
    }
    if (documentId) {
      navigation.reset({ routes: [{ name: 'Home' }, { name: 'Editor', params: { documentId } }] });
    }
  };
}

/** Opens the files that other apps send, as soon as that interrupts nothing. */
export function useIncomingFiles() {
  const { incomingFileQueue } = useServices();
  const { showError } = useDialogs();
  const openFiles = useOpenFiles();
  // A dialog's answer, or the task behind it, would otherwise apply to the new document.
  const isDialogOpen = useIsDialogOpen();
  const canOpenFiles = useSelector(selectIsOwnerPresent) && !isDialogOpen;
  const [isCheckPending, setIsCheckPending] = useState(true);
  const [enqueueTask] = useState(createTaskQueue);

  const handleFiles = useEffectEvent(files =>
    canOpenFiles ? openFiles(files) : setIsCheckPending(true),
  );

  useEffect(() => incomingFileQueue.subscribe(() => setIsCheckPending(true)), [incomingFileQueue]);

  useEffect(() => {
    if (isCheckPending && canOpenFiles) {
      setIsCheckPending(false);
      enqueueTask(async () => handleFiles(await incomingFileQueue.listFiles())).catch(showError);
    }
  }, [canOpenFiles, enqueueTask, incomingFileQueue, isCheckPending, showError]);
}
