import { useEffect, useState } from 'react';
import { releaseRenderSurface } from '../../imaging/render-surface';
import { createId } from '../../model/create-id';
import { useServices } from '../../services/services-context';
import { removeTemporaryPath } from '../../storage/directories';

/** Returns the directory for a screen's photos. Leaving frees its files and the imaging memory. */
export function usePhotoDirectory() {
  const { fileSystem } = useServices();
  const [directory] = useState(() => `${fileSystem.cacheDirectory}/${createId()}`);
  useEffect(
    () => () => {
      releaseRenderSurface();
      removeTemporaryPath(fileSystem, directory);
    },
    [directory, fileSystem],
  );
  return directory;
}
