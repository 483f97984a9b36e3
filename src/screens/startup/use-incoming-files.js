import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector, useStore } from 'react-redux';
import { useDialogs } from '../../components/dialog-provider';
import { useServices } from '../../services/services-context';
import { createTaskQueue } from '../../services/task-queue';
import { selectLock } from '../../state/lock-slice';
import { selectIsGuestSigning } from '../../state/signing-session';
import { createStagingPath } from '../../storage/document-paths';
import { useImportFile } from '../home/use-import-file';

const selectCanOpenFiles = state => !selectLock(state).isLocked && !selectIsGuestSigning(state);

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

/** Imports the files that other apps send, and opens the last of them. */
export function useIncomingFiles() {
  const services = useServices();
  const store = useStore();
  const navigation = useNavigation();
  const { showError } = useDialogs();
  const importFile = useImportFile();
  const canOpenFiles = useSelector(selectCanOpenFiles);
  const [enqueueTask] = useState(createTaskQueue);

  async function openQueuedFiles() {
    let documentId;
    for (const file of await services.incomingFileQueue.listFiles()) {
      if (selectCanOpenFiles(store.getState())) {
        documentId = (await importFile(await dequeueFile(services, file))) ?? documentId;
      }
    }
    if (documentId) {
      navigation.reset({ routes: [{ name: 'Home' }, { name: 'Editor', params: { documentId } }] });
    }
  }
  const drainQueue = useEffectEvent(() => enqueueTask(openQueuedFiles).catch(showError));

  useEffect(() => {
    if (!canOpenFiles) {
      return undefined;
    }
    drainQueue();
    return services.incomingFileQueue.subscribe(() => drainQueue());
  }, [canOpenFiles, services]);
}
