import { useEffect, useEffectEvent, useState } from 'react';
import { useDialogs } from '../../components/dialog-provider';
import { releaseRenderSurface } from '../../imaging/render-surface';
import { useServices } from '../../services/services-context';
import {
  readUnfinishedPhotos,
  removeUnlistedPhotoFiles,
  writeUnfinishedPhotos,
} from '../../storage/unfinished-photos';

/** Returns `[photos, setPhotos]`, which start as an interrupted visit left them and stay stored. */
export function useUnfinishedPhotos() {
  const services = useServices();
  const { showError } = useDialogs();
  const [photos, setPhotos] = useState(() => readUnfinishedPhotos(services));

  const storePhotos = useEffectEvent(changedPhotos => {
    try {
      writeUnfinishedPhotos(services, changedPhotos);
    } catch (error) {
      showError(error);
    }
  });
  useEffect(() => storePhotos(photos), [photos]);

  useEffect(
    () => () => {
      releaseRenderSurface();
      // After a failure, the next launch removes them.
      Promise.allSettled([removeUnlistedPhotoFiles(services)]);
    },
    [services],
  );

  return [photos, setPhotos];
}
